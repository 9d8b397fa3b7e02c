import {fillApplication, getButton, openTab, pressButton} from './support/actions';
import {readShadedRegions} from './support/faceMap';
import {expect, test} from './support/fixtures';

test('acceptance check 1: a new account is empty', async ({server, openDevice}) => {
  const page = await openDevice(await server.createAccount());

  await expect(page.getByText('Nenhuma aplicação ainda')).toBeVisible();
  await expect(getButton(page, 'Adicionar aplicação')).toBeVisible();
  await openTab(page, 'Mapa');
  expect(await readShadedRegions(page)).toEqual({});
});

test('acceptance check 2: a self-entered application is on the timeline and the map', async ({server, openDevice}) => {
  const page = await openDevice(await server.createAccount());
  await pressButton(page, 'Adicionar aplicação');

  await fillApplication(page, {
    type: 'Preenchedor',
    regionIds: ['lips_upper'],
    fields: {Lote: 'L2291', Validade: '01/03/2027'},
  });
  await pressButton(page, 'Salvar aplicação');

  await expect(page.getByRole('button', {name: 'Hialurônico Lips'})).toContainText(/L2291.*Lábio superior/);
  await openTab(page, 'Mapa');
  expect(await readShadedRegions(page)).toEqual({lips_upper: 1});
});
