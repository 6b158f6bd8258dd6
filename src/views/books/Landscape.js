import {useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Defs, G, LinearGradient, Path, Rect, Stop} from 'react-native-svg';

const DAY_PALETTES = [
  {
    sky: ['#F9D9A8', '#F08F6E'],
    sun: '#FFF4DA',
    ridges: ['#DD7468', '#B2516A', '#7A3B63', '#43274B'],
  },
  {
    sky: ['#A9D6DF', '#F8EBD0'],
    sun: '#F2A65A',
    ridges: ['#9CC7B0', '#63A48C', '#347C6B', '#1C4F4A'],
  },
  {
    sky: ['#B9C4E8', '#FAD9CF'],
    sun: '#FFFAF0',
    ridges: ['#B3A6D2', '#8480BA', '#565C99', '#30386B'],
  },
  {
    sky: ['#FBE8C8', '#F6C48F'],
    sun: '#E05E3F',
    ridges: ['#E9A76B', '#D27B48', '#A5512F', '#63301F'],
  },
];

const NIGHT_PALETTE = {
  sky: ['#1E2555', '#8A5C8B'],
  sun: '#FBE7B9',
  ridges: ['#5D4A82', '#433A6E', '#2E2C58', '#1E1F42'],
};

const RIDGE_PATHS = [
  'M0 268C40 262 62 222 104 224S168 276 214 274 296 226 336 230 384 250 400 252V500H0Z',
  'M0 296C44 284 70 290 118 310S206 318 256 296 356 282 400 300V500H0Z',
  'M0 360C60 326 118 326 182 348S320 368 400 330V500H0Z',
  'M0 392C70 420 150 414 226 392S352 376 400 396V500H0Z',
];

const BIRDS_PATH = 'M118 170q7-7 13 1q7-8 14-2M150 150q5-5 10 1q5-6 10-2';

// These stay below the title of the Cover poster.
// prettier-ignore
const STARS = [
  [30, 148], [62, 196], [88, 164], [124, 142], [150, 186], [186, 146], [268, 144], [304, 176],
  [340, 150], [372, 192],
];

/**
 * An illustration that fills its parent where there is no photo. The month and `variant` choose
 * the colors. It is the same in both schemes.
 */
const Landscape = ({monthKey, variant = 0, isNight = false}) => {
  const gradientId = useId();
  const paletteIndex = (Number(monthKey.slice(5)) + variant) % DAY_PALETTES.length;
  const {sky, sun, ridges} = isNight ? NIGHT_PALETTE : DAY_PALETTES[paletteIndex];
  const isMirrored = variant % 2 === 1;

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 400 500" preserveAspectRatio="xMidYMid slice">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0.1" stopColor={sky[0]} />
            <Stop offset="0.56" stopColor={sky[1]} />
          </LinearGradient>
        </Defs>
        <Rect width={400} height={500} fill={`url(#${gradientId})`} />
        <G transform={isMirrored ? 'matrix(-1 0 0 1 400 0)' : undefined}>
          <Circle cx={226} cy={226} r={92} fill={sun} opacity={0.1} />
          <Circle cx={226} cy={226} r={64} fill={sun} opacity={0.16} />
          <Circle cx={226} cy={226} r={38} fill={sun} />
          {isNight ? (
            STARS.map(([x, y], index) => (
              <Circle key={x} cx={x} cy={y} r={1.2 + (index % 3) * 0.5} fill={sun} />
            ))
          ) : (
            <Path
              d={BIRDS_PATH}
              stroke={ridges[2]}
              strokeWidth={1.6}
              strokeLinecap="round"
              fill="none"
            />
          )}
          {RIDGE_PATHS.map((path, index) => (
            <Path key={path} d={path} fill={ridges[index]} />
          ))}
        </G>
      </Svg>
    </View>
  );
};

export default Landscape;
