import ListCard from '../../components/ListCard';
import PersonRow from './PersonRow';

const PersonList = ({connectionIds}) => (
  <ListCard>
    {connectionIds.map(connectionId => (
      <PersonRow key={connectionId} connectionId={connectionId} />
    ))}
  </ListCard>
);

export default PersonList;
