import AddMomentScreen from './corrections/AddMomentScreen';
import EditMomentScreen from './corrections/EditMomentScreen';
import GroupScreen from './moment/GroupScreen';
import MomentScreen from './moment/MomentScreen';
import SearchScreen from './search/SearchScreen';

export const timelineRoutes = {
  Moment: MomentScreen,
  Group: GroupScreen,
  Search: SearchScreen,
  AddMoment: AddMomentScreen,
  EditMoment: EditMomentScreen,
};
