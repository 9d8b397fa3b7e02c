import {act, screen, userEvent} from '@testing-library/react-native';
import {useState} from 'react';
import {AccessibilityInfo} from 'react-native';
import {renderComponent} from '../../../dev/testing/renderComponent';
import {ConfirmSheet} from '../ConfirmSheet';
import {ToastProvider} from '../Toast';

const ERROR_MESSAGE = 'Algo deu errado. Tente de novo.';

function ClosableSheet({onConfirm}) {
  const [isOpen, setIsOpen] = useState(true);
  return isOpen ? (
    <ConfirmSheet title="Delete?" confirmLabel="Delete" onConfirm={onConfirm} onDismiss={() => setIsOpen(false)} />
  ) : null;
}

const pressButton = (name) => userEvent.press(screen.getByRole('button', {name}));

/** Confirms an action that stays pending, and returns a function that rejects it. */
async function startAction() {
  let reject;
  const result = new Promise((_, rejectResult) => (reject = rejectResult));
  await renderComponent(
    <ToastProvider>
      <ClosableSheet onConfirm={() => result} />
    </ToastProvider>,
  );
  await pressButton('Delete');
  return () => act(async () => reject(new Error('The action failed.')));
}

test('a failure shows in the open sheet', async () => {
  const rejectAction = await startAction();

  await rejectAction();

  expect(screen.getByText(ERROR_MESSAGE)).toBeOnTheScreen();
});

test('a failure is still reported after the sheet was closed', async () => {
  const rejectAction = await startAction();
  await pressButton('Fechar');

  await rejectAction();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(ERROR_MESSAGE);
});

test('a running action cannot be canceled', async () => {
  await startAction();

  expect(screen.getByRole('button', {name: 'Cancelar'})).toBeDisabled();
});
