import Screen from '../../components/Screen';
import SectionLabel from '../../components/SectionLabel';
import MomentCard from '../cards/MomentCard';
import {useMomentTitles} from './useMomentTitles';

const GroupDetail = ({moments}) => (
  <Screen {...useMomentTitles(moments)}>
    <SectionLabel>Your moment with each person</SectionLabel>
    {moments.map(moment => (
      <MomentCard key={moment.id} moments={[moment]} variant="expanded" />
    ))}
  </Screen>
);

export default GroupDetail;
