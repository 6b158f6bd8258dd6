import {formatCount, formatDate} from '../../domain/format';
import ListRow from '../components/ListRow';

const PlaceRow = ({place: {name, moments}, onPress}) => (
  <ListRow
    icon="map-marker-outline"
    title={name}
    subtitle={
      moments.length > 1
        ? formatCount(moments.length, 'moment')
        : formatDate(moments[0].startAt, moments[0].startOffsetMinutes)
    }
    onPress={onPress}
  />
);

export default PlaceRow;
