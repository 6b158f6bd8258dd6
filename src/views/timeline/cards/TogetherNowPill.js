import Pill from '../../components/Pill';

const TogetherNowPill = ({style}) => (
  <Pill title="Together now" tone="success" isLive style={style} />
);

export default TogetherNowPill;
