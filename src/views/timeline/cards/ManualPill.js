import Pill from '../../components/Pill';

const ManualPill = ({style}) => <Pill title="Added by you" icon="pencil-outline" style={style} />;

export default ManualPill;
