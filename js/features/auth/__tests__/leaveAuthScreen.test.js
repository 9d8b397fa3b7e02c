import {screen} from '@testing-library/react-native';
import {renderApp} from '../../../../dev/testing/renderApp';

jest.mock('../../../api/accounts');

const EMAIL = 'bia@example.test';

async function pressButtons(actor, names) {
  for (const name of names) {
    await actor.press(await screen.findByRole('button', {name}));
  }
}

async function openSignUp(actor) {
  await pressButtons(actor, ['Criar conta']);
}

async function openSignIn(actor) {
  await pressButtons(actor, ['Já tenho conta']);
}

async function openEmailLink(actor) {
  await pressButtons(actor, ['Já tenho conta', 'Esqueci a senha']);
}

async function openVerifyCode(actor) {
  await openEmailLink(actor);
  await actor.paste(screen.getByLabelText('E-mail'), EMAIL);
  await pressButtons(actor, ['Enviar código']);
}

test.each([
  ['SignUp', openSignUp, 'Seu nome', 'Bia Exemplo'],
  ['SignIn', openSignIn, 'E-mail', EMAIL],
  ['EmailLink', openEmailLink, 'E-mail', EMAIL],
  ['VerifyCode', openVerifyCode, 'Código de 8 dígitos', '1234'],
])('%s keeps its text when the user declines to discard it', async (screenName, openScreen, label, text) => {
  const {actor} = await renderApp();
  await openScreen(actor);
  await actor.paste(await screen.findByLabelText(label), text);

  await pressButtons(actor, ['Voltar', 'Continuar editando']);

  expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
});

test('discarding a sign-up returns to the welcome screen', async () => {
  const {actor} = await renderApp();
  await openSignUp(actor);
  await actor.paste(screen.getByLabelText('Seu nome'), 'Bia Exemplo');

  await pressButtons(actor, ['Voltar', 'Descartar']);

  expect(await screen.findByRole('button', {name: 'Já tenho conta'})).toBeOnTheScreen();
});

test('an empty sign-up closes without a question', async () => {
  const {actor} = await renderApp();
  await openSignUp(actor);

  await pressButtons(actor, ['Voltar']);

  expect(await screen.findByRole('button', {name: 'Já tenho conta'})).toBeOnTheScreen();
});
