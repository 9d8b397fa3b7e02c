import {act, fireEvent, screen} from '@testing-library/react-native';
import {DeviceEventEmitter, Platform, StyleSheet} from 'react-native';
import {renderComponent} from '../../../dev/testing/renderComponent';
import {spacing} from '../../theme/tokens';
import {Screen} from '../Screen';
import {Sheet} from '../Sheet';
import {Text} from '../Text';

const WINDOW_HEIGHT = 844;
const KEYBOARD_HEIGHT = 300;
const insets = {top: 47, right: 0, bottom: 34, left: 0};
const KEYBOARD_EVENTS = Platform.select({
  ios: {show: 'keyboardWillShow', hide: 'keyboardWillHide'},
  android: {show: 'keyboardDidShow', hide: 'keyboardDidHide'},
});
const footer = <Text>Footer</Text>;

function listFooterAncestors() {
  const ancestors = [];
  for (let element = screen.getByText('Footer'); element; element = element.parent) {
    ancestors.push(element);
  }
  return ancestors.filter(({type}) => type === 'View');
}

/** Returns the total of one padding property over the views around the footer. */
function sumPadding(property) {
  return listFooterAncestors().reduce(
    (total, {props}) => total + (StyleSheet.flatten(props.style)?.[property] ?? 0),
    0,
  );
}

function emitKeyboardEvent(name) {
  const endCoordinates = {screenY: WINDOW_HEIGHT - KEYBOARD_HEIGHT, height: KEYBOARD_HEIGHT};
  return act(async () => DeviceEventEmitter.emit(name, {endCoordinates}));
}

async function showKeyboard() {
  const layout = {x: 0, y: 0, width: 390, height: WINDOW_HEIGHT};
  await act(async () => fireEvent(screen.getByText('Footer'), 'layout', {persist() {}, nativeEvent: {layout}}));
  await emitKeyboardEvent(KEYBOARD_EVENTS.show);
}

test('a screen stays clear of the status bar and the home indicator', async () => {
  await renderComponent(<Screen footer={footer} />, {insets});

  expect([sumPadding('paddingTop'), sumPadding('paddingBottom')]).toEqual([insets.top, insets.bottom]);
});

test('a tab screen leaves the bottom inset to the tab bar', async () => {
  await renderComponent(<Screen variant="tab" footer={footer} />, {insets});

  expect(sumPadding('paddingBottom')).toBe(0);
});

test("a screen's footer sits directly above the keyboard", async () => {
  await renderComponent(<Screen footer={footer} />, {insets});

  await showKeyboard();

  expect(sumPadding('paddingBottom')).toBe(KEYBOARD_HEIGHT);
});

test("a screen's footer returns when the keyboard closes", async () => {
  await renderComponent(<Screen footer={footer} />, {insets});
  await showKeyboard();

  await emitKeyboardEvent(KEYBOARD_EVENTS.hide);

  expect(sumPadding('paddingBottom')).toBe(insets.bottom);
});

test("a sheet's footer sits one gap above the keyboard", async () => {
  await renderComponent(<Sheet title="Sheet" footer={footer} onDismiss={jest.fn()} />, {insets});

  await showKeyboard();

  expect(sumPadding('paddingBottom')).toBe(KEYBOARD_HEIGHT + spacing.gap);
});
