import {useMutation} from '@tanstack/react-query';
import {fetchProductByGtin} from '../../api/registry';
import {getToday} from '../../domain/calendarDates';
import {createOwnChoice, createRegistryChoice} from '../../domain/productChoices';
import {findProductByGtin} from '../../domain/searchCatalog';
import {useOwnProductRecords, useStoredRegistry} from '../../session/registryHooks';
import {useIsOffline, useSession} from '../../session/SessionContext';

/**
 * `lookUpGtin(gtin, onDone)` tries the catalog, the account's own records and then the server. `onDone` receives
 * `{choice}`, or `{outcome}`: `unmatched`, or `unchecked` when the server could not be asked. It is not called after
 * the screen has closed.
 */
export function useGtinLookup() {
  const {client} = useSession();
  const isOffline = useIsOffline();
  const ownRecords = useOwnProductRecords();
  const {products, isLoading, rememberProduct} = useStoredRegistry();

  async function findProduct(gtin) {
    const storedProduct = findProductByGtin(products, gtin, getToday());
    if (storedProduct) {
      return {choice: createRegistryChoice(storedProduct)};
    }
    const ownRecord = ownRecords.find((record) => record.gtin === gtin && record.productName);
    if (ownRecord) {
      return {choice: createOwnChoice(ownRecord)};
    }
    if (isOffline) {
      return {outcome: 'unchecked'};
    }
    const product = await fetchProductByGtin(client, gtin);
    if (!product) {
      return {outcome: 'unmatched'};
    }
    rememberProduct(product);
    return {choice: createRegistryChoice(product)};
  }

  const {mutate, isIdle} = useMutation({mutationFn: findProduct});
  return {
    isReady: isIdle && !isLoading,
    hasStarted: !isIdle,
    lookUpGtin: (gtin, onDone) => mutate(gtin, {onSettled: (result) => onDone(result ?? {outcome: 'unchecked'})}),
  };
}
