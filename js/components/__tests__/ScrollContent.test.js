import {fireEvent, render, screen} from '@testing-library/react-native';
import {DeviceEventEmitter, ScrollView, TextInput} from 'react-native';
import {ScrollContent} from '../ScrollContent';

const VIEWPORT_HEIGHT = 300;
const INPUT_HEIGHT = 72;

function showKeyboardForInputAt(y) {
  render(<ScrollContent />);
  fireEvent(screen.root, 'layout', {nativeEvent: {layout: {height: VIEWPORT_HEIGHT}}});
  const input = {measureLayout: (ancestor, onSuccess) => onSuccess(0, y, 350, INPUT_HEIGHT)};
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(input);
  DeviceEventEmitter.emit('keyboardDidShow', {});
}

beforeEach(() => ScrollView.prototype.scrollTo.mockClear());

test('a focused input below the viewport is scrolled into view', () => {
  showKeyboardForInputAt(600);

  const [{y}] = ScrollView.prototype.scrollTo.mock.lastCall;
  expect(y + VIEWPORT_HEIGHT).toBeGreaterThan(600 + INPUT_HEIGHT);
});

test('a visible focused input causes no scrolling', () => {
  showKeyboardForInputAt(100);

  expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
});
