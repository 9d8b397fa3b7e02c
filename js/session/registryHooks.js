// Hooks for the products that an account can choose from: the offline catalog, its lookups and its own records.
import {useQuery} from '@tanstack/react-query';
import {useEffect, useMemo} from 'react';
import {fetchCatalog} from '../api/registry';
import {mergeProducts} from '../domain/searchCatalog';
import {selectFinishedItems} from '../domain/visitDraft';
import {EMPTY_REGISTRY, readRegistry, writeCatalog, writeLookups} from '../store/registryStorage';
import {useIsOffline, useSession} from './SessionContext';
import {useDrafts, useHistory} from './storeHooks';
import {useSuggestions} from './useSuggestions';

const CATALOG_STALE_TIME_MS = 60 * 60 * 1000;
const MAX_LOOKUP_COUNT = 200;

function defineStoredQuery({accountStorage}) {
  return {queryKey: ['registry', 'stored'], queryFn: () => readRegistry(accountStorage), staleTime: 'static'};
}

function updateStoredQuery(session, changes) {
  session.queryClient.setQueryData(defineStoredQuery(session).queryKey, (stored) => ({
    ...EMPTY_REGISTRY,
    ...stored,
    ...changes,
  }));
}

function defineRefreshQuery(session) {
  async function refreshCatalog() {
    const {etag} = await session.queryClient.fetchQuery(defineStoredQuery(session));
    const catalog = await fetchCatalog(session.client, etag);
    if (catalog) {
      await writeCatalog(session.accountStorage, catalog);
      updateStoredQuery(session, catalog);
    }
    return catalog?.etag ?? etag;
  }
  return {queryKey: ['registry', 'refresh'], queryFn: refreshCatalog, staleTime: CATALOG_STALE_TIME_MS};
}

/** Downloads the catalog whenever the device connects, so that search works offline before its first use. */
export function useCatalogPrefetch(session) {
  const isOffline = useIsOffline();
  useEffect(() => {
    if (!isOffline) {
      session.queryClient.prefetchQuery(defineRefreshQuery(session));
    }
  }, [session, isOffline]);
}

/**
 * Returns the registry `products` on the device, and the catalog's `fetchedAt`, which is null until it has one.
 * `rememberProduct` keeps a product from the server for offline use.
 */
export function useStoredRegistry() {
  const session = useSession();
  const {data: stored = EMPTY_REGISTRY, isPending} = useQuery(defineStoredQuery(session));
  useQuery({...defineRefreshQuery(session), enabled: !useIsOffline(), notifyOnChangeProps: []});
  const products = useMemo(() => mergeProducts(stored.lookups, stored.products), [stored]);

  function rememberProduct(product) {
    if (!isPending && !stored.products.some(({id}) => id === product.id)) {
      const lookups = [product, ...stored.lookups.filter(({id}) => id !== product.id)].slice(0, MAX_LOOKUP_COUNT);
      updateStoredQuery(session, {lookups});
      // A failed write only costs the offline copy, and must not block the choice.
      writeLookups(session.accountStorage, lookups).catch(() => {});
    }
  }

  return {products, fetchedAt: stored.fetchedAt, isLoading: isPending, rememberProduct};
}

/** Returns the account's records that name a product: a patient's history, or a clinic's unsent and recent items. */
export function useOwnProductRecords() {
  const history = useHistory();
  const drafts = useDrafts();
  const suggestions = useSuggestions();
  return useMemo(() => {
    const draftItems = Object.values(drafts).flatMap(({items}) => selectFinishedItems(items).reverse());
    return [...draftItems.map(({content}) => content), ...suggestions.products, ...suggestions.packages, ...history];
  }, [drafts, suggestions, history]);
}
