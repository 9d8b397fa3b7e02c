import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {render, screen} from '@testing-library/react-native';
import {DatePicker} from '../DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: {open: jest.fn()},
}));

const value = new Date(2026, 3, 5);

function renderPicker() {
  const props = {mode: 'date', value, maximumDate: value, onSelect: jest.fn(), onDismiss: jest.fn()};
  render(<DatePicker {...props} />);
  return {props, dialogOptions: DateTimePickerAndroid.open.mock.lastCall[0]};
}

beforeEach(() => jest.clearAllMocks());

test("mounting opens the system's dialog", () => {
  expect(renderPicker().dialogOptions).toMatchObject({mode: 'date', value, maximumDate: value, is24Hour: true});
});

test('rendering again opens no second dialog', () => {
  const {props} = renderPicker();

  screen.rerender(<DatePicker {...props} maximumDate={new Date()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test("the dialog's date is selected", () => {
  const {props, dialogOptions} = renderPicker();

  dialogOptions.onValueChange({}, new Date(2026, 0, 2));

  expect(props.onSelect).toHaveBeenCalledWith(new Date(2026, 0, 2));
});

test.each(['onDismiss', 'onError'])("the dialog's %s dismisses the picker", (callbackName) => {
  const {props, dialogOptions} = renderPicker();

  dialogOptions[callbackName]();

  expect(props.onDismiss).toHaveBeenCalled();
});
