import {randomUUID} from 'node:crypto';
import {notifyManager} from '@tanstack/react-query';
import {act, screen} from '@testing-library/react-native';
import {createFakeServices} from '../../../../dev/fakes/createFakeServices';
import {buildUser} from '../../../../dev/testing/factories';
import {renderApp} from '../../../../dev/testing/renderApp';
import * as clinicApi from '../../../api/clinic';
import {createAccountStorage} from '../../../store/createAccountStorage';
import {createDraftStore} from '../../../store/createDraftStore';

export const VISIT_ID = randomUUID();
export const CLINIC_USER = buildUser({
  role: 'clinic',
  clinic: {id: 'clinic', name: 'Clínica Exemplo', registryNumber: '1'},
});

export function buildVisit(overrides = {}) {
  const createdAt = new Date().toISOString();
  const state = {createdAt, openUntil: createdAt, isOpen: true, isLinkActive: true};
  return {id: VISIT_ID, patientName: 'Marina E.', reference: null, ...state, items: [], guidelines: [], ...overrides};
}

function openDraftStore(services) {
  return createDraftStore({accountStorage: createAccountStorage(services.storage, CLINIC_USER.id)});
}

/**
 * Renders clinic mode for a server that has only `visit`, and suggests `standardGuidelines` among its recent `guidelines`.
 * The test file must mock `api/clinic`.
 */
export async function renderClinic({
  visit = buildVisit(),
  draftItems = [],
  guidelines = [],
  standardGuidelines = guidelines,
  services = createFakeServices(),
} = {}) {
  clinicApi.fetchVisit.mockResolvedValue(visit);
  clinicApi.fetchVisitPage.mockResolvedValue({visits: visit.isOpen ? [visit] : [], nextCursor: null});
  clinicApi.fetchSuggestions.mockResolvedValue({
    products: [],
    packages: [],
    professionals: [],
    guidelines,
    standardGuidelines,
  });
  clinicApi.redeemCode.mockResolvedValue({visitId: visit.id});
  await (
    await openDraftStore(services)
  ).updateItems({...visit, patientName: 'Marina E.'}, (items) => [...items, ...draftItems]);
  services.network.setOffline(true);
  const {actor} = await renderApp({services, account: {user: CLINIC_USER}});
  await screen.findByLabelText('Código de atendimento');
  const pressButton = async (name) => actor.press(await screen.findByRole('button', {name}));
  const readDrafts = async () => (await openDraftStore(services)).state.getState();
  return {services, actor, pressButton, readDrafts};
}

// react-query notifies its observers from a timer, outside the act scope of any user event.
beforeAll(() => notifyManager.setNotifyFunction((notify) => act(notify)));
beforeEach(() => jest.clearAllMocks());
