import DateTimePicker from '@react-native-community/datetimepicker';
import {act, screen, userEvent} from '@testing-library/react-native';
import {renderComponent} from '../../../dev/testing/renderComponent';
import {DatePicker} from '../DatePicker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

const value = new Date(2026, 3, 5);
const getPickerProps = () => DateTimePicker.mock.lastCall[0];

async function renderPicker(mode) {
  const callbacks = {onSelect: jest.fn(), onDismiss: jest.fn()};
  await renderComponent(<DatePicker title="Data" mode={mode} value={value} {...callbacks} />);
  return callbacks;
}

test.each([
  ['date', 'inline'],
  ['time', 'spinner'],
])("the mode %s is displayed as %s, in the app's language", async (mode, display) => {
  await renderPicker(mode);

  expect(getPickerProps()).toMatchObject({mode, display, value, locale: 'pt-BR'});
});

test('Done selects the changed date', async () => {
  const {onSelect} = await renderPicker('date');
  act(() => getPickerProps().onValueChange({}, new Date(2026, 0, 2)));

  await userEvent.press(screen.getByRole('button', {name: 'Concluir'}));

  expect(onSelect.mock.calls).toEqual([[new Date(2026, 0, 2)]]);
});

test('closing the sheet discards the changed date', async () => {
  const {onSelect, onDismiss} = await renderPicker('date');
  act(() => getPickerProps().onValueChange({}, new Date(2026, 0, 2)));

  await userEvent.press(screen.getByRole('button', {name: 'Fechar'}));

  expect(onDismiss).toHaveBeenCalled();
  expect(onSelect).not.toHaveBeenCalled();
});
