import {useState} from 'react';

import {formatDate} from '../../domain/format';
import BottomSheet from '../components/BottomSheet';
import Chip from '../components/Chip';
import ChoiceRow from '../components/ChoiceRow';
import ListCard from '../components/ListCard';

const NotePicker = ({noteMoments, selectedMoment, onSelect}) => {
  const [isOpen, setIsOpen] = useState(false);

  const selectMoment = moment => {
    onSelect(moment.id);
    setIsOpen(false);
  };

  return (
    <>
      <Chip icon="format-quote-close" title="Choose note" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <BottomSheet isVisible title="Choose note" onClose={() => setIsOpen(false)}>
          <ListCard role="radiogroup" aria-label="Note">
            {noteMoments.map(moment => (
              <ChoiceRow
                key={moment.id}
                title={formatDate(moment.startAt, moment.startOffsetMinutes, 'short')}
                subtitle={moment.note}
                isSelected={moment === selectedMoment}
                onPress={() => selectMoment(moment)}
              />
            ))}
          </ListCard>
        </BottomSheet>
      )}
    </>
  );
};

export default NotePicker;
