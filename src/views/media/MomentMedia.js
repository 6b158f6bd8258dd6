import {memo} from 'react';
import {shallowEqual, useSelector} from 'react-redux';

import {selectMoment} from '../../redux/moments/selectors';
import ClipSection from './clips/ClipSection';
import PhotoSection from './photos/PhotoSection';
import PlaceSection from './places/PlaceSection';

// These fields change with every sighting, and no section shows them.
const omitSightingFields = moment =>
  moment && {...moment, lastSeenAt: null, endOffsetMinutes: null};

/** The photo, clip and place sections of Moment detail. The parent sets the gap between them. */
const MomentMedia = ({momentId}) => {
  const moment = useSelector(
    state => omitSightingFields(selectMoment(state, momentId)),
    shallowEqual,
  );
  if (!moment) {
    return null;
  }

  return (
    <>
      <PhotoSection moment={moment} />
      <ClipSection moment={moment} />
      <PlaceSection moment={moment} />
    </>
  );
};

export default memo(MomentMedia);
