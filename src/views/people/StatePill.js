import Pill from '../components/Pill';

const PILL_PROPS_BY_STATE = {
  active: {title: 'Active', tone: 'success'},
  paused: {title: 'Paused'},
  pending: {title: 'Pending', tone: 'warning'},
  removed: {title: 'Removed'},
};

const StatePill = ({state, style}) => <Pill {...PILL_PROPS_BY_STATE[state]} style={style} />;

export default StatePill;
