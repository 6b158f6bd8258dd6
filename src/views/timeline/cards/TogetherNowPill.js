import Pill from '../../components/Pill';

export const TOGETHER_NOW_LABEL = 'Together now';

const TogetherNowPill = ({style}) => (
  <Pill title={TOGETHER_NOW_LABEL} tone="success" isLive style={style} />
);

export default TogetherNowPill;
