import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {SPACING} from '../../assets/dimensions';
import {selectProfile} from '../../redux/profile/selectors';
import Card from '../components/Card';
import Icon from '../components/Icon';
import ProfileAvatar from '../components/ProfileAvatar';
import Text from '../components/Text';

/** A card with the type and colors of a moment. */
const AppearancePreview = () => {
  const displayName = useSelector(selectProfile)?.displayName ?? '';

  return (
    <Card accessible style={styles.card}>
      <View style={styles.summary}>
        <ProfileAvatar name={displayName} size={36} />
        <View style={styles.lines}>
          <Text variant="strong">{displayName}</Text>
          <Text variant="caption" color="secondaryText">
            Today
          </Text>
        </View>
        <Icon name="heart" size={20} color="primary" />
      </View>
      <Text>Your notes will look like this. Pick the size that’s easiest to read.</Text>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: 10},
  summary: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  lines: {flex: 1},
});

export default AppearancePreview;
