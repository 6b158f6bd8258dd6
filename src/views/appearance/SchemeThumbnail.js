import Svg, {Circle, G, Rect} from 'react-native-svg';

const CARD_OFFSETS = [30, 54, 78];

/** A miniature timeline in `colors`, a whole palette. It fills its parent. */
const SchemeThumbnail = ({colors}) => (
  <Svg width="100%" height="100%" viewBox="0 0 96 96" preserveAspectRatio="xMinYMin slice">
    <Rect width={96} height={96} fill={colors.header} />
    <Rect x={9} y={9} width={32} height={6} rx={3} fill={colors.onHeader} />
    <Rect y={23} width={96} height={90} rx={8} fill={colors.background} />
    {CARD_OFFSETS.map(offset => (
      <G key={offset} transform={`translate(7 ${offset})`}>
        <Rect width={82} height={20} rx={5} fill={colors.surface} stroke={colors.divider} />
        <Circle cx={10} cy={10} r={5} fill={colors.accent} />
        <Rect x={19} y={5} width={34} height={4} rx={2} fill={colors.text} />
        <Rect x={19} y={12} width={52} height={3} rx={1.5} fill={colors.outline} />
      </G>
    ))}
  </Svg>
);

export default SchemeThumbnail;
