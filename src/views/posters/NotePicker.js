import {useState} from 'react';

import {formatDate} from '../../domain/format';
import BottomSheet from '../components/BottomSheet';
import ChoiceRow from '../components/ChoiceRow';
import ListCard from '../components/ListCard';
import ListRow from '../components/ListRow';

const NotePicker = ({noteMoments, selectedMoment, onSelect}) => {
  const [isOpen, setIsOpen] = useState(false);
  const formatDay = moment => formatDate(moment.startAt, moment.startOffsetMinutes, 'short');

  const selectMoment = moment => {
    onSelect(moment.id);
    setIsOpen(false);
  };

  return (
    <>
      <ListCard>
        <ListRow
          icon="format-quote-close"
          title="Choose the note"
          subtitle={`Showing the one from ${formatDay(selectedMoment)}`}
          onPress={() => setIsOpen(true)}
        />
      </ListCard>
      {isOpen && (
        <BottomSheet isVisible title="Choose the note" onClose={() => setIsOpen(false)}>
          <ListCard role="radiogroup" aria-label="Note">
            {noteMoments.map(moment => (
              <ChoiceRow
                key={moment.id}
                title={formatDay(moment)}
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
