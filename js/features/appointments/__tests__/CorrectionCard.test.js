import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {act, screen, userEvent} from '@testing-library/react-native';
import {useStore} from 'zustand';
import {createStore} from 'zustand/vanilla';
import {buildItemContent} from '../../../../dev/testing/createVisitDriver';
import {buildApplication} from '../../../../dev/testing/factories';
import {renderComponent} from '../../../../dev/testing/renderComponent';
import {CorrectionCard} from '../CorrectionCard';

jest.mock('../useSyncedRequest');

function ObservedCard({itemState}) {
  return <CorrectionCard item={useStore(itemState)} duplicates={[]} />;
}

test('the question about declining closes when the clinic replaces the correction', async () => {
  const correction = buildItemContent({batch: 'B2'});
  const itemState = createStore(() => buildApplication({status: 'confirmed', version: 2, correction}));
  await renderComponent(
    <QueryClientProvider client={new QueryClient()}>
      <ObservedCard itemState={itemState} />
    </QueryClientProvider>,
  );
  await userEvent.press(screen.getByRole('button', {name: 'Recusar'}));
  await screen.findByText('Recusar a correção?');

  await act(async () => itemState.setState({version: 3, correction: {...correction, batch: 'C3'}}));

  expect(screen.queryByText('Recusar a correção?')).not.toBeOnTheScreen();
});
