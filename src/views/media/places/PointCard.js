import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {SPACING} from '../../../assets/dimensions';
import {getDayIndex} from '../../../domain/time';
import {selectPlace} from '../../../redux/places/selectors';
import {removePoint} from '../../../redux/places/thunks';
import Card from '../../components/Card';
import Chip from '../../components/Chip';
import ChipRow from '../../components/ChipRow';
import ConfirmDialog from '../../components/ConfirmDialog';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import {useTimeFormat} from '../../hooks/useTimeFormat';
import {useToast} from '../../hooks/useToast';
import {formatDistance} from './formatDistance';
import NamePlaceSheet from './NamePlaceSheet';
import OpenInMapsChip from './OpenInMapsChip';

const PointCard = ({moment, point}) => {
  const dispatch = useDispatch();
  const showToast = useToast();
  const {formatDate, formatTime} = useTimeFormat();
  const title = useSelector(state => selectPlace(state, point.placeId)?.name) ?? 'Unnamed place';
  const [isNaming, setIsNaming] = useState(false);
  const [isRemoving, setIsRemoving] = useState(false);

  const offsetMinutes = moment.startOffsetMinutes;
  const addedText =
    getDayIndex(point.recordedAt, offsetMinutes) === getDayIndex(moment.startAt, offsetMinutes)
      ? formatTime(point.recordedAt, offsetMinutes)
      : formatDate(point.recordedAt, 'medium', offsetMinutes);

  const remove = () => {
    dispatch(removePoint(moment.id, point.id));
    showToast('Location removed');
  };

  return (
    <Card isPadded={false}>
      <ListRow
        icon="map-marker-outline"
        title={title}
        subtitle={`Added ${addedText} · about\u00a0${formatDistance(point.accuracyM)}`}
        style={styles.summary}
        trailing={
          <IconButton
            icon="trash-can-outline"
            label={`Remove ${title}`}
            size={20}
            color="secondaryText"
            onPress={() => setIsRemoving(true)}
            style={styles.removeButton}
          />
        }
      />
      <ChipRow label={title} style={styles.actions}>
        <Chip title="Name place" onPress={() => setIsNaming(true)} />
        <OpenInMapsChip point={point} />
      </ChipRow>
      <NamePlaceSheet
        isVisible={isNaming}
        momentId={moment.id}
        point={point}
        onClose={() => setIsNaming(false)}
      />
      <ConfirmDialog
        isVisible={isRemoving}
        isDestructive
        icon="map-marker-remove-outline"
        title="Remove this location?"
        message="Its pin is deleted from this moment for good."
        confirmTitle="Remove"
        onConfirm={remove}
        onCancel={() => setIsRemoving(false)}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  summary: {paddingBottom: 0},
  removeButton: {marginHorizontal: -10},
  actions: {paddingHorizontal: 14, paddingTop: SPACING.xs, paddingBottom: SPACING.sm},
});

export default PointCard;
