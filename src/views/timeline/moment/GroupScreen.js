import {shallowEqual, useSelector} from 'react-redux';

import {compareByStart} from '../../../domain/totals';
import {selectMoment} from '../../../redux/moments/selectors';
import GroupDetail from './GroupDetail';
import MissingMomentScreen from './MissingMomentScreen';

const GroupScreen = ({route}) => {
  const moments = useSelector(
    state =>
      route.params.momentIds.flatMap(id => selectMoment(state, id) ?? []).sort(compareByStart),
    shallowEqual,
  );

  return moments.length > 0 ? <GroupDetail moments={moments} /> : <MissingMomentScreen />;
};

export default GroupScreen;
