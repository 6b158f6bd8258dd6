import {StyleSheet, View} from 'react-native';

import {MIN_TOUCH_SIZE, RADII, SPACING} from '../../assets/dimensions';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {useAsyncAction} from '../hooks/useAsyncAction';
import {useIsTextCramped} from '../hooks/useIsTextCramped';
import {useTheme} from '../theme/useTheme';
import Icon from './Icon';
import IconButton from './IconButton';
import Text from './Text';
import Touchable from './Touchable';

/** `tone` is 'warning', 'error', 'success', 'neutral' or 'primary'. */
const Banner = ({
  icon,
  title,
  message,
  tone = 'warning',
  actionTitle,
  onAction,
  onDismiss,
  style,
}) => {
  const {colors} = useTheme();
  const isTextCramped = useIsTextCramped();
  const [runAction] = useAsyncAction(onAction);
  const color = tone === 'primary' ? 'onPrimaryContainer' : tone;
  const isError = tone === 'error';
  useAnnouncement(isError && [title, message].filter(Boolean).join('. '));

  return (
    <View style={[styles.banner, {backgroundColor: colors[`${tone}Container`]}, style]}>
      {!isTextCramped && <Icon name={icon} color={color} />}
      <View style={styles.content}>
        <View
          accessible
          role={isError ? 'alert' : 'status'}
          aria-live={isError ? undefined : 'polite'}
          style={styles.text}
        >
          {Boolean(title) && (
            <Text variant="button" color={color}>
              {title}
            </Text>
          )}
          {Boolean(message) && (
            <Text variant="caption" color={color}>
              {message}
            </Text>
          )}
        </View>
        {actionTitle && (
          <Touchable label={actionTitle} onPress={() => void runAction()} style={styles.action}>
            <Text variant="button" color={color}>
              {actionTitle}
            </Text>
          </Touchable>
        )}
      </View>
      {onDismiss && (
        <IconButton
          icon="close"
          label="Dismiss"
          size={20}
          color={color}
          onPress={onDismiss}
          style={styles.dismiss}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.card,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  text: {flexGrow: 1, flexShrink: 1, flexBasis: 190, paddingVertical: SPACING.sm},
  action: {justifyContent: 'center', minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE},
  dismiss: {marginHorizontal: -10},
});

export default Banner;
