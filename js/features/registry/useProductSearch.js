import {useQueries, useQuery} from '@tanstack/react-query';
import {useEffect, useMemo, useState} from 'react';
import {searchRegistry} from '../../api/registry';
import {getToday} from '../../domain/calendarDates';
import {createRegistryChoice, indexOwnProducts, searchOwnProducts} from '../../domain/productChoices';
import {
  createCatalogIndex,
  findProductByRegistration,
  mergeProducts,
  searchCatalog,
  splitSearchWords,
} from '../../domain/searchCatalog';
import {useOwnProductRecords} from '../../session/registryHooks';
import {useIsOffline, useSession} from '../../session/SessionContext';

const DEBOUNCE_MS = 250;
const MIN_SERVER_QUERY_LENGTH = 2;
const MAX_OWN_PRODUCT_COUNT = 5;

function useDebouncedValue(value) {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return debouncedValue;
}

function defineSearchQuery(client, query, includeExpired) {
  return {
    queryKey: ['registry', 'search', query, includeExpired],
    queryFn: () => searchRegistry(client, {query, includeExpired}),
  };
}

function useServerSearch(query, includeExpired) {
  const {client} = useSession();
  const normalizedQuery = splitSearchWords(query).join(' ');
  const isServerQueried = !useIsOffline() && normalizedQuery.length >= MIN_SERVER_QUERY_LENGTH;
  const isTypingPaused = useDebouncedValue(normalizedQuery) === normalizedQuery;
  const {data, error, isPending, refetch} = useQuery({
    ...defineSearchQuery(client, normalizedQuery, includeExpired),
    enabled: isServerQueried && isTypingPaused,
  });
  return {
    products: data ?? [],
    isSearching: isServerQueried && isPending,
    error: isServerQueried ? error : null,
    retry: refetch,
  };
}

/** Returns the server's copies of the registered `choices` that the catalog lacks, and so does not keep up to date. */
function useUncatalogedProducts(choices, products) {
  const {client} = useSession();
  const isOffline = useIsOffline();
  const queries = choices
    .map(({registrationNumber}) => registrationNumber)
    .filter((number) => number && !findProductByRegistration(products, number)?.applicationType)
    .map((number) => ({...defineSearchQuery(client, number, true), enabled: !isOffline}));
  return useQueries({queries}).flatMap(({data}) => data ?? []);
}

function createRegistryRow(product) {
  return {key: product.id, choice: createRegistryChoice(product), registryProduct: product};
}

/** Returns a title row, `{key, sectionName}`, followed by `rows`. An empty section has no rows at all. */
function createSection(sectionName, rows) {
  return rows.length > 0 ? [{key: sectionName, sectionName}, ...rows] : [];
}

/** Returns the list `rows` for `query`. `products`, those on the device, answer at once; the server's results follow. */
export function useProductSearch(products, query, includeExpired) {
  const ownRecords = useOwnProductRecords();
  const ownProductIndex = useMemo(() => indexOwnProducts(ownRecords), [ownRecords]);
  const catalogIndex = useMemo(() => createCatalogIndex(products), [products]);
  const {products: serverProducts, ...serverStatus} = useServerSearch(query, includeExpired);

  const localProducts = searchCatalog(catalogIndex, query, {today: getToday(), includeExpired});
  const registryRows = mergeProducts(localProducts, serverProducts).map(createRegistryRow);
  const ownChoices = searchOwnProducts(ownProductIndex, query).slice(0, MAX_OWN_PRODUCT_COUNT);
  const knownProducts = [...useUncatalogedProducts(ownChoices, products), ...serverProducts, ...products];
  const ownRows = ownChoices.map((choice, index) => ({
    key: `own-${index}`,
    choice,
    registryProduct: findProductByRegistration(knownProducts, choice.registrationNumber),
  }));
  const rows = [
    ...createSection('own', ownRows),
    ...createSection(
      'aesthetic',
      registryRows.filter(({choice}) => choice.type),
    ),
    ...createSection(
      'other',
      registryRows.filter(({choice}) => !choice.type),
    ),
  ];
  return {rows, ...serverStatus};
}
