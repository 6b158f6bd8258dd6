import {StyleSheet, View} from 'react-native';

import {SPACING} from '../../../assets/dimensions';
import Button from '../../components/Button';
import Icon from '../../components/Icon';
import Text from '../../components/Text';

/** Replaces the camera's picture, on a dark background in both schemes. */
const CameraMessage = ({icon, title, message, actionTitle, onAction}) => (
  <View style={styles.container}>
    <Icon name={icon} size={32} color="secondary" />
    {title && (
      <Text role="alert" variant="strong" color="white" align="center">
        {title}
      </Text>
    )}
    <Text variant="caption" color="white" align="center">
      {message}
    </Text>
    {actionTitle && (
      <Button
        title={actionTitle}
        variant="inverse"
        isCompact
        onPress={onAction}
        style={styles.button}
      />
    )}
  </View>
);

const styles = StyleSheet.create({
  container: {alignItems: 'center', gap: SPACING.xs, padding: SPACING.md},
  button: {marginTop: SPACING.sm},
});

export default CameraMessage;
