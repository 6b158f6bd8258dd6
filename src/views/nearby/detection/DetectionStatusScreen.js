import {useSelector} from 'react-redux';

import {selectDetectionCauses} from '../../../redux/detection/selectors';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import SectionLabel from '../../components/SectionLabel';
import {useServices} from '../../hooks/useServices';
import RequirementRow from './RequirementRow';
import {listRequirements} from './requirements';
import StatusSummary from './StatusSummary';

const TIPS_BY_OS = {
  ios: [
    {
      icon: 'cellphone-lock',
      title: 'Two locked iPhones can’t see each other',
      subtitle:
        'When you meet someone with an iPhone, one of you needs to open Nearkeep for a moment. You can both lock your phones afterwards. If the moment ends early, open it again. Most Android phones are noticed without this.',
    },
    {
      icon: 'gesture-swipe-up',
      title: 'Don’t swipe Nearkeep away',
      subtitle: 'If you close it in the app switcher, nothing is saved until you open it again.',
    },
  ],
  android: [
    {
      icon: 'restart',
      title: 'Open Nearkeep after a restart',
      subtitle: 'After your phone restarts, or after a force stop, open the app once to resume.',
    },
    {
      icon: 'battery-outline',
      title: 'It uses some battery',
      subtitle: 'An ongoing notification shows while Nearkeep looks for your people.',
    },
  ],
};

const DetectionStatusScreen = () => {
  const {platform} = useServices();
  const causes = useSelector(selectDetectionCauses);

  return (
    <Screen title="Detection status">
      <StatusSummary />
      <SectionLabel>What it needs</SectionLabel>
      <ListCard>
        {listRequirements(platform, causes).map(requirement => (
          <RequirementRow key={requirement.title} requirement={requirement} />
        ))}
      </ListCard>
      <SectionLabel>Good to know</SectionLabel>
      <ListCard>
        {TIPS_BY_OS[platform.os].map(tip => (
          <ListRow key={tip.title} {...tip} />
        ))}
      </ListCard>
    </Screen>
  );
};

export default DetectionStatusScreen;
