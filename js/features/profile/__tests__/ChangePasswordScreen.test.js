import {screen} from '@testing-library/react-native';
import {buildUser} from '../../../../dev/testing/factories';
import {renderOfflineApp} from '../../../../dev/testing/renderApp';
import {requestMagicLink} from '../../../api/accounts';

jest.mock('../../../api/accounts');

/** Fills the form of an account without a password, and then asks for another code. */
async function fillFormAndResendCode() {
  requestMagicLink.mockClear();
  const {actor} = await renderOfflineApp({user: buildUser({hasPassword: false})});
  await actor.press(screen.getByRole('tab', {name: /Perfil/}));
  await actor.press(await screen.findByRole('button', {name: 'Criar senha'}));
  await actor.press(await screen.findByRole('button', {name: 'Enviar código'}));
  await actor.paste(await screen.findByLabelText('Código de 8 dígitos'), '12345678');
  await actor.paste(screen.getByLabelText('Nova senha'), 'a new password');
  await actor.press(screen.getByRole('button', {name: 'Enviar outro código'}));
  await screen.findByText('Novo código enviado');
}

test('one press sends another code', async () => {
  await fillFormAndResendCode();

  expect(requestMagicLink).toHaveBeenCalledTimes(2);
});

test('another code clears the old one and keeps the new password', async () => {
  await fillFormAndResendCode();

  expect(screen.getByLabelText('Código de 8 dígitos')).toHaveDisplayValue('');
  expect(screen.getByLabelText('Nova senha')).toHaveDisplayValue('a new password');
});

test('a new password that was typed before the code was sent is not discarded without a question', async () => {
  const {actor} = await renderOfflineApp({user: buildUser({hasPassword: true})});
  await actor.press(screen.getByRole('tab', {name: /Perfil/}));
  await actor.press(await screen.findByRole('button', {name: 'Trocar senha'}));
  await actor.paste(await screen.findByLabelText('Nova senha'), 'a new password');
  await actor.press(screen.getByRole('button', {name: 'Não lembro a senha atual'}));
  await actor.press(screen.getByRole('button', {name: 'Enviar código'}));
  await screen.findByLabelText('Código de 8 dígitos');

  await actor.press(screen.getByRole('button', {name: 'Fechar'}));

  expect(screen.getByText('Descartar alterações?')).toBeOnTheScreen();
});
