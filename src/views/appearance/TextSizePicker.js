import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import {CONTROL_HEIGHT, RADII, SPACING} from '../../assets/dimensions';
import Card from '../components/Card';
import Text from '../components/Text';
import Touchable from '../components/Touchable';
import {createStylesHook} from '../theme/createStylesHook';
import {useTheme} from '../theme/useTheme';

const TEXT_SIZES = [
  {scale: 0.9, title: 'Small'},
  {scale: 1, title: 'Default'},
  {scale: 1.15, title: 'Large'},
  {scale: 1.3, title: 'Larger'},
  {scale: 1.5, title: 'Largest'},
];

// The letter A as a drawing, so that the options keep their size while the text size changes.
const LETTER_PATH = 'M3 18 10 2l7 16M5.6 13h8.8';
const LETTER_SIZE = 15;

const TextSizePicker = ({textScale, onChange}) => {
  const styles = useStyles();
  const {colors} = useTheme();

  return (
    <Card style={styles.card}>
      <View role="radiogroup" aria-label="Text size" style={styles.options}>
        {TEXT_SIZES.map(({scale, title}) => (
          <Touchable
            key={title}
            role="radio"
            label={title}
            aria-checked={scale === textScale}
            onPress={() => onChange(scale)}
            style={[styles.option, scale === textScale && styles.selectedOption]}
          >
            <Svg width={LETTER_SIZE * scale} height={LETTER_SIZE * scale} viewBox="0 0 20 20">
              <Path
                d={LETTER_PATH}
                fill="none"
                stroke={scale === textScale ? colors.onPrimary : colors.text}
                strokeWidth={2.4}
                strokeLinecap="round"
                strokeLinejoin="round"
              />
            </Svg>
          </Touchable>
        ))}
      </View>
      <Text aria-hidden variant="label" color="secondaryText" align="center">
        {TEXT_SIZES.find(size => size.scale === textScale)?.title}
      </Text>
    </Card>
  );
};

const useStyles = createStylesHook(({colors}) => ({
  card: {gap: SPACING.sm},
  options: {flexDirection: 'row', borderRadius: RADII.button, backgroundColor: colors.background},
  option: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    height: CONTROL_HEIGHT,
    borderRadius: RADII.button,
  },
  selectedOption: {backgroundColor: colors.primary},
}));

export default TextSizePicker;
