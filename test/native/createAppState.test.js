import {AppState} from 'react-native';
import {createAppState} from '../../src/native/createAppState';

test.each([
  ['active', 'active'],
  ['inactive', 'inactive'],
  ['unknown', 'background'],
  [null, 'background'],
])('reports the state %s as %s', (nativeState, expectedState) => {
  AppState.currentState = nativeState;
  expect(createAppState().getState()).toBe(expectedState);
});

test('unsubscribing removes the native listener', () => {
  const remove = jest.fn();
  AppState.addEventListener.mockReturnValue({remove});
  const unsubscribe = createAppState().subscribe(jest.fn());
  unsubscribe();
  expect(remove).toHaveBeenCalledTimes(1);
});
