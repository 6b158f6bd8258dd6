import {StyleSheet, View} from 'react-native';

import {SPACING} from '../../assets/dimensions';
import {formatCount, formatNumber} from '../../domain/format';
import Icon from '../components/Icon';
import ProgressBar from '../components/ProgressBar';
import Text from '../components/Text';
import {useTimeFormat} from '../hooks/useTimeFormat';
import {BADGE_DESCRIPTIONS} from './badgeDescriptions';
import BadgeMedal from './BadgeMedal';

/** An earned badge has `earnedAt`. A locked one shows its condition, and `progress` of `target`. */
const BadgeRow = ({badgeId, earnedAt, progress, target}) => {
  const {formatDate} = useTimeFormat();
  const {title, condition, unit} = BADGE_DESCRIPTIONS[badgeId];
  const isEarned = earnedAt !== undefined;

  return (
    <View accessible tabIndex={0} style={styles.row}>
      <BadgeMedal badgeId={badgeId} isEarned={isEarned} />
      <View style={styles.text}>
        <Text variant="strong">{title}</Text>
        <Text variant="caption" color="secondaryText">
          {isEarned ? `Earned ${formatDate(earnedAt, 'medium')}` : condition}
        </Text>
        {!isEarned && unit && (
          <View style={styles.progress}>
            <ProgressBar fraction={progress / target} label={title} style={styles.bar} />
            <Text variant="small" color="secondaryText">
              {`${formatNumber(progress)} of ${formatCount(target, unit)}`}
            </Text>
          </View>
        )}
      </View>
      {!isEarned && <Icon name="lock-outline" size={18} color="secondaryText" label="Locked" />}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
  },
  text: {flex: 1},
  progress: {gap: SPACING.xs, marginTop: SPACING.sm},
  bar: {height: 6},
});

export default BadgeRow;
