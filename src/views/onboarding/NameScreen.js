import {Keyboard, StyleSheet, View} from 'react-native';

import {SPACING} from '../../assets/dimensions';
import {normalizeName} from '../../domain/text';
import Button from '../components/Button';
import IconTile from '../components/IconTile';
import ProfileAvatar from '../components/ProfileAvatar';
import Screen from '../components/Screen';
import Text from '../components/Text';
import TextField from '../components/TextField';
import {useDisplayNameForm} from '../hooks/useDisplayNameForm';

const AVATAR_SIZE = 88;

const NameScreen = ({navigation}) => {
  const {fieldProps, submit} = useDisplayNameForm(() => {
    Keyboard.dismiss();
    navigation.navigate('Permissions');
  });
  const name = normalizeName(fieldProps.value);

  return (
    <Screen title="About you" footer={<Button title="Continue" onPress={submit} />}>
      <View style={styles.introduction}>
        {name ? (
          <ProfileAvatar name={name} size={AVATAR_SIZE} />
        ) : (
          <IconTile name="account-outline" size={AVATAR_SIZE} style={styles.placeholder} />
        )}
        <Text
          role="heading"
          aria-level={2}
          variant="heading"
          align="center"
          style={styles.question}
        >
          What do your people call you?
        </Text>
        <Text color="secondaryText" align="center">
          They see this name when they scan your code.
        </Text>
      </View>
      <TextField placeholder="First name or nickname" {...fieldProps} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  introduction: {alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.lg},
  placeholder: {borderRadius: AVATAR_SIZE / 2},
  question: {marginTop: SPACING.md},
});

export default NameScreen;
