import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';

import BooksScreen from '../books/BooksScreen';
import MemoriesScreen from '../memories/MemoriesScreen';
import PeopleScreen from '../people/PeopleScreen';
import SettingsScreen from '../settings/SettingsScreen';
import TimelineScreen from '../timeline/TimelineScreen';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator();

const renderTabBar = props => <TabBar {...props} />;

const TabNavigator = () => (
  <Tab.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
    <Tab.Screen name="Timeline" component={TimelineScreen} />
    <Tab.Screen name="Memories" component={MemoriesScreen} />
    <Tab.Screen name="Books" component={BooksScreen} />
    <Tab.Screen name="People" component={PeopleScreen} />
    <Tab.Screen name="Settings" component={SettingsScreen} />
  </Tab.Navigator>
);

export default TabNavigator;
