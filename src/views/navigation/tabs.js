import {StackActions} from '@react-navigation/native';

export const TAB_ICONS = {
  Timeline: {selected: 'timeline-text', unselected: 'timeline-text-outline'},
  Memories: {selected: 'heart', unselected: 'heart-outline'},
  Books: {selected: 'book-open-variant', unselected: 'book-open-variant-outline'},
  People: {selected: 'account-multiple', unselected: 'account-multiple-outline'},
  Settings: {selected: 'cog', unselected: 'cog-outline'},
};

/** Closes the stacked screens and shows the tab `name`. */
export const openTab = (navigation, name, params) =>
  navigation.dispatch(StackActions.popTo('Tabs', {screen: name, params}));
