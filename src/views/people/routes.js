import AddConnectionScreen from './pairing/AddConnectionScreen';
import EditPersonScreen from './person/EditPersonScreen';
import PersonScreen from './person/PersonScreen';

export const peopleRoutes = {
  AddConnection: AddConnectionScreen,
  Person: PersonScreen,
  EditPerson: EditPersonScreen,
};
