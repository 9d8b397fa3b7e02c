import {screen} from '@testing-library/react-native';
import {renderOfflineApp} from '../../../../dev/testing/renderApp';

function buildGuideline(visitId, body) {
  const sentAt = '2024-12-12T15:00:00Z';
  return {
    id: body,
    visitId,
    body,
    clinicName: 'Clínica Aurora',
    clinicRegistryNumber: 'CNES 1',
    sentAt,
    updatedAt: sentAt,
    readAt: null,
  };
}

test('opening a visit offline marks only its guidelines as read', async () => {
  const guidelines = [buildGuideline('first', 'First text'), buildGuideline('second', 'Second text')];
  const {actor, readRecords} = await renderOfflineApp({records: {guidelines}});
  await actor.press(screen.getByRole('button', {name: 'Orientações, 2 não lidas'}));

  await actor.press(screen.getByText('Second text'));

  await screen.findByText('Nova');
  expect((await readRecords('guidelines')).map(({readAt}) => Boolean(readAt))).toEqual([false, true]);
});
