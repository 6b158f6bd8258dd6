import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {SPACING} from '../../assets/dimensions';
import {selectProfile} from '../../redux/profile/selectors';
import Card from '../components/Card';
import Icon from '../components/Icon';
import ProfileAvatar from '../components/ProfileAvatar';
import Text from '../components/Text';
import {useIsTextCramped} from '../hooks/useIsTextCramped';
import EditNameDialog from './EditNameDialog';

const ProfileCard = () => {
  // The profile is null for one render after Delete all data.
  const displayName = useSelector(selectProfile)?.displayName ?? '';
  const isTextCramped = useIsTextCramped();
  const [isEditing, setIsEditing] = useState(false);

  return (
    <>
      <Card
        accessibilityHint="Changes your name"
        onPress={() => setIsEditing(true)}
        style={styles.card}
      >
        {!isTextCramped && <ProfileAvatar name={displayName} size={52} />}
        <View style={styles.text}>
          <Text variant="heading">{displayName}</Text>
          <Text variant="caption" color="secondaryText">
            The name your people see
          </Text>
        </View>
        <Icon name="pencil-outline" color="secondaryText" />
      </Card>
      {isEditing && <EditNameDialog onClose={() => setIsEditing(false)} />}
    </>
  );
};

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  text: {flex: 1},
});

export default ProfileCard;
