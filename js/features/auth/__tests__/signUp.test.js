import {act, screen} from '@testing-library/react-native';
import {buildUser} from '../../../../dev/testing/factories';
import {renderApp} from '../../../../dev/testing/renderApp';
import {requestMagicLink, signUp, verifyEmail} from '../../../api/accounts';
import {ApiError} from '../../../api/ApiError';

jest.mock('../../../api/accounts');

const user = buildUser();

beforeEach(() => {
  [requestMagicLink, signUp, verifyEmail].forEach((request) => request.mockReset());
  verifyEmail.mockResolvedValue({signupToken: 'token', email: user.email});
});

/** Opens an emailed link, and submits the sign-up form after its token has expired. */
async function submitExpiredSignUp() {
  signUp.mockRejectedValue(new ApiError({code: 'invalid_email_code', status: 401}));
  const {actor, services} = await renderApp();
  await act(async () => services.links.receiveUrl('semblante://auth?token=link'));
  await actor.paste(await screen.findByLabelText('Seu nome'), 'Bia Exemplo');
  await actor.press(screen.getByRole('checkbox'));
  await actor.press(screen.getByRole('button', {name: 'Criar conta'}));
  return {actor, codeField: await screen.findByLabelText('Código de 8 dígitos')};
}

test('a sign-up whose token has expired continues with a new code and the typed values', async () => {
  const {actor, codeField} = await submitExpiredSignUp();
  verifyEmail.mockResolvedValue({signupToken: 'new token', email: user.email});

  await actor.paste(codeField, '1234 5678');
  await actor.press(screen.getByRole('button', {name: 'Confirmar'}));

  expect(signUp.mock.lastCall[1]).toMatchObject({signupToken: 'new token', displayName: 'Bia Exemplo'});
});

test('a second press while a code is being resent sends no other email', async () => {
  const {actor} = await submitExpiredSignUp();
  requestMagicLink.mockReset().mockReturnValue(new Promise(() => {}));

  await actor.press(screen.getByRole('button', {name: 'Enviar outro código'}));
  await actor.press(screen.getByRole('button', {name: 'Enviar outro código'}));

  expect(requestMagicLink).toHaveBeenCalledTimes(1);
});
