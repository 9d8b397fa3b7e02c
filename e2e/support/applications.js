import {pressButton} from './actions';

/** Opens the application form of a new account, and resolves with its page. */
export async function openNewApplication({server, openDevice}) {
  const page = await openDevice(await server.createAccount());
  await pressButton(page, 'Adicionar aplicação');
  return page;
}
