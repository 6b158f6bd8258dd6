import {useState} from 'react';
import {TextInput, View} from 'react-native';

import {CONTROL_HEIGHT, RADII, SPACING} from '../../assets/dimensions';
import {countGraphemes, exceedsLength} from '../../domain/text';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {useIsConcealed} from '../hooks/useIsConcealed';
import {useTextStyle} from '../hooks/useTextStyle';
import {createStylesHook} from '../theme/createStylesHook';
import {useTheme} from '../theme/useTheme';
import {maskText} from './maskText';
import Text from './Text';

/**
 * A controlled input. An edit that would exceed `maxGraphemeCount` is refused with a message, and
 * the text stays as it was. Other props, including `ref`, go to the TextInput.
 */
const TextField = ({
  label,
  isLabelHidden = false,
  value,
  onChangeText,
  error,
  hint,
  maxGraphemeCount,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}) => {
  const styles = useStyles();
  const {colors, isDark} = useTheme();
  const {font, maxFontSizeMultiplier} = useTextStyle('body');
  const isConcealed = useIsConcealed();
  const [isFocused, setIsFocused] = useState(false);
  // The text at the last refused edit, so that a new `value` from the parent ends the message.
  const [valueAtRefusal, setValueAtRefusal] = useState(null);
  const errorText =
    valueAtRefusal === value ? `Up to ${maxGraphemeCount} characters fit here.` : error;
  const hasCounter = maxGraphemeCount !== undefined;
  useAnnouncement(errorText);

  const changeText = text => {
    const isTooLong = hasCounter && exceedsLength(text, maxGraphemeCount);
    setValueAtRefusal(isTooLong ? value : null);
    if (!isTooLong) {
      onChangeText(text);
    }
  };

  // Without onChangeText, a late edit from the keyboard cannot save the mask as the text.
  const concealedProps = isConcealed && {
    value: maskText(value),
    placeholder: undefined,
    onChangeText: undefined,
  };

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <Text aria-hidden variant="overline" color="secondaryText" style={styles.label}>
          {label}
        </Text>
      )}
      <View style={[styles.box, isFocused && styles.focused, Boolean(errorText) && styles.invalid]}>
        <TextInput
          aria-label={label}
          value={value}
          onChangeText={changeText}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            setValueAtRefusal(null);
            onBlur?.(event);
          }}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={maxFontSizeMultiplier}
          placeholderTextColor={colors.secondaryText}
          selectionColor={colors.accent}
          style={[
            styles.input,
            // A line height misaligns a single-line input on iOS.
            inputProps.multiline ? [font, styles.multiline] : {...font, lineHeight: undefined},
          ]}
          {...inputProps}
          {...concealedProps}
        />
        {trailing}
      </View>
      {Boolean(errorText || hint || hasCounter) && (
        <View style={styles.footer}>
          <Text
            role={errorText ? 'alert' : undefined}
            variant="caption"
            color={errorText ? 'error' : 'secondaryText'}
            style={styles.message}
          >
            {errorText || hint}
          </Text>
          {hasCounter && (
            <Text variant="caption" color="secondaryText">
              {`${countGraphemes(value)} / ${maxGraphemeCount}`}
            </Text>
          )}
        </View>
      )}
    </View>
  );
};

const useStyles = createStylesHook(({colors}) => ({
  field: {gap: 6},
  label: {marginTop: SPACING.xs, marginHorizontal: SPACING.xs},
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1.5,
    borderRadius: RADII.button,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  focused: {borderColor: colors.primary},
  invalid: {borderColor: colors.error},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT - 3,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    color: colors.text,
    // The border of the box is the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {minHeight: 92, maxHeight: 220, textAlignVertical: 'top'},
  footer: {flexDirection: 'row', gap: SPACING.md, marginHorizontal: SPACING.xs},
  message: {flex: 1},
}));

export default TextField;
