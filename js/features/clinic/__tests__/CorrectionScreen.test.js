import {screen} from '@testing-library/react-native';
import {buildItemContent} from '../../../../dev/testing/createVisitDriver';
import {ApiError} from '../../../api/ApiError';
import * as clinicApi from '../../../api/clinic';
import {buildVisit, renderClinic, VISIT_ID} from './renderClinic';

jest.mock('../../../api/clinic');

describe('a correction that conflicts with another device', () => {
  async function submitConflictingCorrection() {
    const item = {id: 'item-1', visitId: VISIT_ID, ...buildItemContent(), status: 'pending', version: 1};
    const app = await renderClinic({visit: buildVisit({items: [item]})});
    await app.pressButton(/Marina E\./);
    await app.pressButton('Corrigir');
    await app.actor.paste(screen.getByDisplayValue(item.batch), 'B2');
    clinicApi.fetchVisit.mockResolvedValue(buildVisit({items: [{...item, batch: 'C3', version: 2}]}));
    clinicApi.correctItem.mockRejectedValueOnce(new ApiError({code: 'version_conflict'}));
    await app.pressButton('Enviar correção');
    await screen.findByText(/mudou enquanto você editava/);
    return app;
  }

  test('keeps the form', async () => {
    await submitConflictingCorrection();

    expect(screen.getByDisplayValue('B2')).toBeOnTheScreen();
  });

  test('prevails when it is sent again', async () => {
    const {pressButton} = await submitConflictingCorrection();

    await pressButton('Enviar correção');

    await screen.findByText('Correção enviada');
    expect(clinicApi.correctItem.mock.lastCall[2]).toMatchObject({batch: 'B2', expectedVersion: 2});
  });
});
