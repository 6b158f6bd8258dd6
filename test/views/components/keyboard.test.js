import {screen} from '@testing-library/react-native';
import {useImperativeHandle} from 'react';
import {DeviceEventEmitter, StyleSheet, TextInput} from 'react-native';

import {toastShown} from '../../../src/redux/session/slice';
import Dialog from '../../../src/views/components/Dialog';
import Toast from '../../../src/views/components/Toast';
import {useFocusedInputScroll} from '../../../src/views/hooks/useFocusedInputScroll';
import {createTestApp} from '../../factories/createTestApp';
import {applyChange, renderComponent} from '../renderApp';

const KEYBOARD_HEIGHT = 336;

let app;

const emitKeyboardEvent = eventName =>
  applyChange(app, () =>
    DeviceEventEmitter.emit(eventName, {endCoordinates: {height: KEYBOARD_HEIGHT}}),
  );

beforeEach(async () => {
  app = await createTestApp();
});

afterEach(async () => {
  await emitKeyboardEvent('keyboardDidHide');
  jest.restoreAllMocks();
});

test('shows a toast above the keyboard', async () => {
  app.dispatch(toastShown('Clip saved'));
  await renderComponent(app, <Toast />);
  await emitKeyboardEvent('keyboardDidShow');

  const frame = screen.root;
  expect(StyleSheet.flatten(frame.props.style).bottom).toBeGreaterThan(KEYBOARD_HEIGHT);
});

test.each([
  ['scrolls to a focused input on the screen', false, 1],
  ['does not scroll the screen for an input in a dialog', true, 0],
])('%s', async (title, isDialogVisible, expectedScrollCount) => {
  const scrollTo = jest.fn();
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (ancestor, onSuccess) => onSuccess(0, 600, 300, 50),
  });
  const Form = () => {
    const {ref, innerViewRef} = useFocusedInputScroll();
    useImperativeHandle(ref, () => ({scrollTo}));
    useImperativeHandle(innerViewRef, () => ({}));
    return <Dialog isVisible={isDialogVisible} title="Your name" />;
  };
  await renderComponent(app, <Form />);
  await emitKeyboardEvent('keyboardDidShow');

  expect(scrollTo).toHaveBeenCalledTimes(expectedScrollCount);
});
