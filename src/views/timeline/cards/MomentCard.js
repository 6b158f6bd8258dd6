import {StyleSheet, View} from 'react-native';

import {SPACING} from '../../../assets/dimensions';
import {formatDate, formatDuration, formatNameList} from '../../../domain/format';
import {listPhotos} from '../../../domain/moments';
import {getExcerpt} from '../../../domain/search';
import Card from '../../components/Card';
import Text from '../../components/Text';
import {useIsTextCramped} from '../../hooks/useIsTextCramped';
import {useTimeFormat} from '../../hooks/useTimeFormat';
import AvatarCluster from './AvatarCluster';
import HighlightedText from './HighlightedText';
import ManualPill from './ManualPill';
import MarkIcons from './MarkIcons';
import Thumbnails from './Thumbnails';
import TogetherNowPill from './TogetherNowPill';
import {useMomentGroup} from './useMomentGroup';

// How each variant shortens a note, and the note's maximum line count.
const VARIANTS = {
  row: {formatNote: note => note.split('\n')[0], lineCount: 1},
  result: {formatNote: getExcerpt, lineCount: 2},
  expanded: {formatNote: note => note},
};

/**
 * One moment or a group, as a button that opens it. The 'result' variant shows the date and marks
 * the search `terms`, and 'expanded' shows whole notes and every photo.
 */
const MomentCard = ({moments, variant = 'row', terms, placeNames = [], style}) => {
  const isTextCramped = useIsTextCramped();
  const {formatTimeRange} = useTimeFormat();
  const {names, span, openDetail} = useMomentGroup(moments);
  const {formatNote, lineCount} = VARIANTS[variant];
  const date = formatDate(span.startAt, span.startOffsetMinutes);
  const photos = moments.flatMap(listPhotos);
  const notes = moments.flatMap(({note}) => (note === null ? [] : formatNote(note, terms)));
  const isManual = moments.every(moment => moment.isManual);
  const isOpen = moments.some(moment => moment.state === 'open');

  return (
    <Card accessibilityHint={date} onPress={openDetail} style={[styles.card, style]}>
      <View style={styles.summary}>
        {!isTextCramped && <AvatarCluster moments={moments} size={36} />}
        <View style={styles.lines}>
          <View style={styles.line}>
            <HighlightedText
              text={formatNameList(names)}
              terms={terms}
              variant="strong"
              style={styles.title}
            />
            <Text variant="label">{formatDuration(span.durationMs)}</Text>
          </View>
          <View style={styles.line}>
            <Text variant="caption" color="secondaryText">
              {variant === 'result' ? date : formatTimeRange(span)}
            </Text>
            <MarkIcons moments={moments} />
          </View>
        </View>
      </View>
      {notes.map((note, index) => (
        <HighlightedText key={index} text={note} terms={terms} numberOfLines={lineCount} />
      ))}
      {placeNames.length > 0 && (
        <HighlightedText
          text={`At ${placeNames.join(' · ')}`}
          terms={terms}
          variant="caption"
          color="secondaryText"
        />
      )}
      {photos.length > 0 && <Thumbnails photos={photos} isExpanded={variant === 'expanded'} />}
      {isOpen && <TogetherNowPill style={styles.tag} />}
      {isManual && <ManualPill style={styles.tag} />}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: 10},
  summary: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  lines: {flex: 1},
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  title: {flexGrow: 1, maxWidth: '100%'},
  tag: {alignSelf: 'flex-start'},
});

export default MomentCard;
