import {useId} from 'react';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

/** Fills its parent with `color`. `stops` are `[offset, opacity]`, downward unless `isUpward`. */
const VerticalGradient = ({color, stops, isUpward = false}) => {
  const gradientId = useId();

  return (
    <Svg width="100%" height="100%">
      <Defs>
        <LinearGradient id={gradientId} x1={0} x2={0} y1={isUpward ? 1 : 0} y2={isUpward ? 0 : 1}>
          {stops.map(([offset, opacity]) => (
            <Stop key={offset} offset={offset} stopColor={color} stopOpacity={opacity} />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
};

export default VerticalGradient;
