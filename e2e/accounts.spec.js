import {createEmail, PASSWORD} from '../dev/testing/createServerDriver';
import {fillFields, getButton, getField, getVisibleText, openTab, pressButton, receiveLink} from './support/actions';
import {expect, test} from './support/fixtures';

const NEW_PASSWORD = 'a different password';

async function requestEmail(page, email, buttonName) {
  await pressButton(page, 'Já tenho conta');
  await fillFields(page, {'E-mail': email});
  await pressButton(page, buttonName);
  await pressButton(page, 'Enviar código');
}

async function enterCode(page, {code}) {
  await getField(page, 'Código de 8 dígitos').fill(code);
  await pressButton(page, 'Confirmar');
}

async function fillSignUp(page, email) {
  await pressButton(page, 'Criar conta');
  await fillFields(page, {'Seu nome': 'Lia Exemplo', 'E-mail': email, Senha: PASSWORD});
}

test('a patient signs up with the emailed code', async ({server, openDevice}) => {
  const page = await openDevice();
  const email = createEmail();
  await fillSignUp(page, ` ${email.toUpperCase()} `);
  await page.getByRole('checkbox').click();
  await pressButton(page, 'Continuar');

  await enterCode(page, await server.waitForMail(email));

  await expect(page.getByText('Nenhuma aplicação ainda')).toBeVisible();
});

test('sign-up needs the consent', async ({openDevice}) => {
  const page = await openDevice();
  await fillSignUp(page, createEmail());

  await pressButton(page, 'Continuar');

  await expect(page.getByRole('alert')).toContainText('é preciso dar este consentimento');
});

test('a password signs in, and the session survives a restart', async ({server, openDevice}) => {
  const {email} = await server.createAccount();
  const page = await openDevice();
  await pressButton(page, 'Já tenho conta');
  await fillFields(page, {'E-mail': email, Senha: PASSWORD});
  await pressButton(page, 'Entrar');
  await page.getByText('Nenhuma aplicação ainda').waitFor();

  await page.reload();

  await expect(page.getByText('Nenhuma aplicação ainda')).toBeVisible();
});

test('the emailed link signs in', async ({server, openDevice}) => {
  const {email} = await server.createAccount();
  const page = await openDevice();
  await requestEmail(page, email, 'Entrar com link por e-mail');
  const linkPage = await page.context().newPage();
  await linkPage.goto((await server.waitForMail(email, 2)).link);

  await receiveLink(page, await linkPage.getByRole('link', {name: 'Abrir o Semblante'}).getAttribute('href'));

  await expect(page.getByText('Nenhuma aplicação ainda')).toBeVisible();
});

test('a forgotten password is replaced after the emailed code', async ({server, openDevice}) => {
  const {email} = await server.createAccount();
  const page = await openDevice();
  await requestEmail(page, email, 'Esqueci a senha');
  await enterCode(page, await server.waitForMail(email, 2));

  await fillFields(page, {'Nova senha': NEW_PASSWORD});
  await pressButton(page, 'Salvar senha');
  await page.getByText('Senha salva').waitFor();

  expect((await server.signIn(email, NEW_PASSWORD)).user.email).toBe(email);
});

test('an account without a password creates one in Profile', async ({server, openDevice}) => {
  const account = await server.createAccount({password: null});
  const page = await openDevice(account);
  await openTab(page, 'Perfil');
  await pressButton(page, 'Criar senha');
  await pressButton(page, 'Enviar código');

  await fillFields(page, {
    'Código de 8 dígitos': (await server.waitForMail(account.email, 2)).code,
    'Nova senha': NEW_PASSWORD,
  });
  await pressButton(page, 'Salvar senha');

  await expect(getButton(page, 'Trocar senha')).toBeVisible();
});

test('an expired access token is refreshed without the user noticing', async ({server, openDevice}) => {
  const page = await openDevice(await server.createAccount());
  await server.advanceClock(16 * 60);
  await openTab(page, 'Perfil');
  await page.getByRole('button', {name: 'Nome Marina Exemplo'}).click();

  await fillFields(page, {'Seu nome': 'Marina Renomeada'});
  await pressButton(page, 'Salvar');

  await expect(page.getByRole('button', {name: 'Nome Marina Renomeada'})).toBeVisible();
});

test('the chosen language survives a restart', async ({server, openDevice}) => {
  const page = await openDevice(await server.createAccount());
  await openTab(page, 'Perfil');
  await page.getByRole('button', {name: 'Idioma'}).click();
  await page.getByRole('radio', {name: 'English'}).click();
  await page.getByRole('heading', {name: 'Profile'}).waitFor();

  await page.reload();

  await expect(page.getByText('No applications yet')).toBeVisible();
});

test('signing out returns to the welcome screen', async ({server, openDevice}) => {
  const page = await openDevice(await server.createAccount());
  await openTab(page, 'Perfil');

  await pressButton(page, 'Sair');
  await pressButton(page.getByRole('dialog'), 'Sair');

  await expect(getVisibleText(page, 'Já tenho conta')).toBeVisible();
});
