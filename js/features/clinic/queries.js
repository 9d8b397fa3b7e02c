import {useInfiniteQuery, useQuery} from '@tanstack/react-query';
import {fetchVisit, fetchVisitPage} from '../../api/clinic';
import {useSession} from '../../session/SessionContext';
import {useDrafts} from '../../session/storeHooks';

const ROOT_KEY = 'clinic';

function listPagedVisits({pages}) {
  return pages.flatMap((page) => page.visits);
}

export function getVisitKey(visitId) {
  return [ROOT_KEY, 'visit', visitId];
}

/** `data` is the visits of all loaded pages. `filter` has the parameters of `fetchVisitPage`. */
export function useVisitPages(filter) {
  const {client} = useSession();
  return useInfiniteQuery({
    queryKey: [ROOT_KEY, 'visits', filter],
    queryFn: ({pageParam}) => fetchVisitPage(client, {...filter, cursor: pageParam}),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: listPagedVisits,
  });
}

/**
 * Until the visit has loaded, `visit` is its copy in the list of open visits, or else the summary that its draft keeps,
 * which has no `items`. So a professional can go on recording without a connection.
 */
export function useVisit(visitId) {
  const {client, queryClient} = useSession();
  const draft = useDrafts()[visitId];
  const {data, error, refetch} = useQuery({queryKey: getVisitKey(visitId), queryFn: () => fetchVisit(client, visitId)});
  const openVisitPages = queryClient.getQueryData([ROOT_KEY, 'visits', {isOpen: true}]) ?? {pages: []};
  const visit = data ?? listPagedVisits(openVisitPages).find(({id}) => id === visitId) ?? draft?.visit;
  return {visit, error, refetch};
}

/**
 * Binds `request` to the session's client. The visits on screen are refetched after a failure too: it may mean that
 * they have changed, or that only the response was lost.
 */
export function useClinicAction(request) {
  const {client, queryClient} = useSession();
  return async (...requestArguments) => {
    try {
      return await request(client, ...requestArguments);
    } finally {
      queryClient.invalidateQueries({queryKey: [ROOT_KEY]});
    }
  };
}
