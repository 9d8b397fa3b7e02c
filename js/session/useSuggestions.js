import {useQuery} from '@tanstack/react-query';
import {fetchSuggestions} from '../api/clinic';
import {useSession} from './SessionContext';

const NO_SUGGESTIONS = {products: [], packages: [], professionals: [], guidelines: []};

/** Returns a clinic's recent entries. The lists are empty for a patient, and until they have loaded. */
export function useSuggestions() {
  const {client, user} = useSession();
  const {data} = useQuery({
    queryKey: ['clinic', 'suggestions'],
    queryFn: () => fetchSuggestions(client),
    enabled: user.role === 'clinic',
  });
  return data ?? NO_SUGGESTIONS;
}
