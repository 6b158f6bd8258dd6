import Pill from '../../components/Pill';

export const MANUAL_LABEL = 'Added by you';

const ManualPill = ({style}) => <Pill title={MANUAL_LABEL} icon="pencil-outline" style={style} />;

export default ManualPill;
