import {useState} from 'react';

import Button from '../components/Button';
import ListCard from '../components/ListCard';
import MomentChoiceRow from './MomentChoiceRow';

// A sheet scrolls as a whole and cannot virtualize, and one place can have hundreds of moments.
const PAGE_ROW_COUNT = 20;

const MomentChoiceList = ({moments, onChoose}) => {
  const [rowCount, setRowCount] = useState(PAGE_ROW_COUNT);

  return (
    <>
      <ListCard>
        {moments.slice(0, rowCount).map(moment => (
          <MomentChoiceRow key={moment.id} moment={moment} onPress={() => onChoose(moment)} />
        ))}
      </ListCard>
      {rowCount < moments.length && (
        <Button
          variant="text"
          title="Show more"
          onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
        />
      )}
    </>
  );
};

export default MomentChoiceList;
