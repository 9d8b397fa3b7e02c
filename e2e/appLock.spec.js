import {fillApplication, getButton, getField, getVisibleText, openTab, pressButton} from './support/actions';
import {enableAppLock, leaveAndReturn, setPromptResult} from './support/appLock';
import {expect, test} from './support/fixtures';

const LOCK_LABEL = 'Bloqueio do app';

for (const role of ['patient', 'clinic']) {
  test(`a ${role} who enables the lock must unlock the app on the next launch`, async ({server, openDevice}) => {
    const page = await openDevice(await (role === 'clinic' ? server.createClinic() : server.createAccount()));
    await page.getByRole('tab').last().click();
    await enableAppLock(page, LOCK_LABEL);
    await setPromptResult(page, 'canceled');

    await page.reload();

    await expect(page.getByRole('heading')).toHaveText(['Semblante bloqueado']);
    await setPromptResult(page, 'authenticated');
    await pressButton(page, 'Desbloquear');
    await expect(page.getByRole('tablist')).toBeVisible();
  });
}

test('after a minute away, the lock covers an open sheet and keeps the form below it', async ({server, openDevice}) => {
  const page = await openDevice(await server.createAccount());
  await openTab(page, 'Perfil');
  await enableAppLock(page, LOCK_LABEL);
  await openTab(page, 'Histórico');
  await pressButton(page, 'Adicionar aplicação');
  await fillApplication(page, {productName: 'Produto Exemplo'});
  await pressButton(page, 'Fechar');
  await getVisibleText(page, 'Descartar alterações?').waitFor();
  await setPromptResult(page, 'canceled');

  await leaveAndReturn(page, 60000);

  await expect(page.getByRole('heading')).toHaveText(['Semblante bloqueado']);
  await expect(getButton(page, 'Desbloquear')).toBeEnabled();
  await setPromptResult(page, 'authenticated');
  await pressButton(page, 'Desbloquear');
  await pressButton(page, 'Continuar editando');
  await expect(getField(page, 'Nome do produto')).toHaveValue('Produto Exemplo');
});
