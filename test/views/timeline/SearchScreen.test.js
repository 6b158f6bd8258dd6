import {screen} from '@testing-library/react-native';

import {createAppWithMoment} from '../../factories/createAppWithMoment';
import {applyChange, press, renderApp, typeText} from '../renderApp';

let app;

const typeQuery = query =>
  applyChange(app, () => typeText('Search notes, people and places', query));

beforeEach(async () => {
  ({app} = await createAppWithMoment({note: 'Soup (50%) at C++ club'}));
  await renderApp(app, {name: 'Search'});
});

test('matches punctuation literally, whatever the spaces around it', async () => {
  await typeQuery('  c++   (50%) ');
  const matches = screen.getAllByTestId('search-match');
  expect(matches.map(match => match.props.children)).toEqual(['(50%)', 'C++']);
});

test('gives no spelling advice when only a filter is set', async () => {
  await press('Clips', 'checkbox');
  expect(screen.getByText('No moment has everything that you chose.')).toBeOnTheScreen();
});

test('keeps the query when the filters are cleared', async () => {
  await typeQuery('soup');
  await press('Clips', 'checkbox');
  await press('Clear filters');
  expect(screen.getByText('1 moment')).toBeOnTheScreen();
});
