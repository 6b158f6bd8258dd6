import {formatCount} from '../../domain/format';
import BottomSheet from '../components/BottomSheet';
import ListCard from '../components/ListCard';
import MomentChoiceRow from './MomentChoiceRow';

/** See useOpenMoments. */
const MomentChoiceSheet = ({choice, onChoose, onClose}) =>
  choice && (
    <BottomSheet
      isVisible
      title={choice.title}
      subtitle={formatCount(choice.moments.length, 'moment')}
      onClose={onClose}
    >
      <ListCard>
        {choice.moments.map(moment => (
          <MomentChoiceRow key={moment.id} moment={moment} onPress={() => onChoose(moment)} />
        ))}
      </ListCard>
    </BottomSheet>
  );

export default MomentChoiceSheet;
