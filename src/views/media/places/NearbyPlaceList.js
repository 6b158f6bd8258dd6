import ChoiceRow from '../../components/ChoiceRow';
import ListCard from '../../components/ListCard';
import SectionLabel from '../../components/SectionLabel';
import {formatDistance} from './formatDistance';

const TITLE = 'Saved places nearby';

const NearbyPlaceList = ({nearbyPlaces, selectedPlaceId, onChoose}) => (
  <>
    <SectionLabel>{TITLE}</SectionLabel>
    <ListCard role="radiogroup" aria-label={TITLE}>
      {nearbyPlaces.map(({place, distanceM}) => (
        <ChoiceRow
          key={place.id}
          icon="map-marker-outline"
          title={place.name}
          subtitle={distanceM === 0 ? 'At this pin' : `About ${formatDistance(distanceM)} away`}
          isSelected={place.id === selectedPlaceId}
          onPress={() => onChoose(place.id)}
        />
      ))}
    </ListCard>
  </>
);

export default NearbyPlaceList;
