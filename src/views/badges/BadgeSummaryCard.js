import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {SPACING} from '../../assets/dimensions';
import {CONNECTION_BADGES} from '../../domain/badges';
import {selectConnectionBadges} from '../../redux/badges/selectors';
import Card from '../components/Card';
import Text from '../components/Text';
import {BADGE_DESCRIPTIONS} from './badgeDescriptions';
import BadgeMedal from './BadgeMedal';

const MEDAL_COUNT = 4;

/** Shows a connection's highest earned badges, followed by the next locked ones if they fit. */
const BadgeSummaryCard = ({connectionId}) => {
  const navigation = useNavigation();
  const badges = useSelector(state => selectConnectionBadges(state, connectionId));
  const isEarned = ({id}) => badges.some(badge => badge.id === id);
  const shownBadges = [
    ...CONNECTION_BADGES.filter(isEarned).slice(-MEDAL_COUNT),
    ...CONNECTION_BADGES.filter(badge => !isEarned(badge)),
  ].slice(0, MEDAL_COUNT);

  return (
    <Card
      accessibilityHint={`${badges.length} of ${CONNECTION_BADGES.length} earned`}
      onPress={() => navigation.navigate('Badges', {connectionId})}
      style={styles.card}
    >
      <View style={styles.header}>
        <Text variant="strong">Badges</Text>
        <Text variant="label" color="onPrimaryContainer">
          See all
        </Text>
      </View>
      <View style={styles.medals}>
        {shownBadges.map(badge => (
          <View key={badge.id} style={styles.medal}>
            <BadgeMedal badgeId={badge.id} isEarned={isEarned(badge)} />
            <Text
              variant="caption"
              color={isEarned(badge) ? 'text' : 'secondaryText'}
              align="center"
              maxScale={1.1}
            >
              {BADGE_DESCRIPTIONS[badge.id].title}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: SPACING.md},
  header: {flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between'},
  medals: {flexDirection: 'row', marginHorizontal: -SPACING.sm},
  medal: {flex: 1, alignItems: 'center', gap: SPACING.xs},
});

export default BadgeSummaryCard;
