import {formatCount} from '../../domain/format';
import BottomSheet from '../components/BottomSheet';
import MomentChoiceList from './MomentChoiceList';

/** See useOpenMoments. */
const MomentChoiceSheet = ({choice, onChoose, onClose}) =>
  choice && (
    <BottomSheet
      isVisible
      title={choice.title}
      subtitle={formatCount(choice.moments.length, 'moment')}
      onClose={onClose}
    >
      <MomentChoiceList moments={choice.moments} onChoose={onChoose} />
    </BottomSheet>
  );

export default MomentChoiceSheet;
