import {StyleSheet} from 'react-native';

import {SPACING} from '../../assets/dimensions';
import {formatCount} from '../../domain/format';
import Button from '../components/Button';
import Card from '../components/Card';
import SectionLabel from '../components/SectionLabel';
import Text from '../components/Text';
import MomentByline from '../memories/MomentByline';
import PhotoRow from './PhotoRow';
import PlaceRow from './PlaceRow';

/** Renders one result of listBookRows. */
const BookRow = ({row, onOpenMoments, onExpandPhotos}) => {
  switch (row.type) {
    case 'label':
      return <SectionLabel style={styles.label}>{row.title}</SectionLabel>;
    case 'photos':
      return (
        <PhotoRow
          photos={row.photos}
          getTileProps={({moment}) => ({onPress: () => onOpenMoments([moment])})}
        />
      );
    case 'expand':
      return (
        <Button
          isCompact
          variant="text"
          title={`Show all ${formatCount(row.photoCount, 'photo')}`}
          onPress={onExpandPhotos}
        />
      );
    case 'place':
      return (
        <Card isPadded={false} style={styles.card}>
          <PlaceRow
            place={row.place}
            onPress={() => onOpenMoments(row.place.moments, row.place.name)}
          />
        </Card>
      );
    case 'note':
      return (
        <Card onPress={() => onOpenMoments([row.moment])} style={styles.card}>
          <Text>{row.moment.note}</Text>
          <MomentByline moment={row.moment} />
        </Card>
      );
    default:
      return (
        <Text color="secondaryText" align="center" style={styles.label}>
          Tap a marked day to add a photo, a note or a place, and it joins this book.
        </Text>
      );
  }
};

const styles = StyleSheet.create({
  label: {marginTop: 20, marginBottom: SPACING.md},
  card: {gap: SPACING.sm, marginBottom: SPACING.sm},
});

export default BookRow;
