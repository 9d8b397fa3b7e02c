import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {useRef} from 'react';
import {cancelCode, createCode, fetchCurrentCode} from '../../api/appointments';
import {useCountdown} from '../../components/useCountdown';
import {useSession} from '../../session/SessionContext';

const QUERY_KEY = ['appointmentCode'];
// Polling reports a redemption when the socket is down.
const POLL_INTERVAL_MS = 10000;

/** Resumes the active code or creates one, then follows its state. `state` is undefined until a code has loaded. */
export function useAppointmentCode() {
  const {client} = useSession();
  const queryClient = useQueryClient();
  const hasLoadedRef = useRef(false);

  async function loadCode() {
    const currentCode = await fetchCurrentCode(client);
    const isUsable = currentCode && (currentCode.state === 'active' || hasLoadedRef.current);
    const code = isUsable ? currentCode : await createCode(client);
    hasLoadedRef.current = true;
    return code;
  }

  async function showCode(code) {
    await queryClient.cancelQueries({queryKey: QUERY_KEY});
    queryClient.setQueryData(QUERY_KEY, code);
  }

  const query = useQuery({
    queryKey: QUERY_KEY,
    queryFn: loadCode,
    gcTime: 0,
    refetchInterval: ({state}) => (state.data?.state === 'active' ? POLL_INTERVAL_MS : false),
  });
  const action = useMutation({
    // A clinic may redeem the code just before a cancellation, so the resulting state is fetched.
    mutationFn: (name) => (name === 'create' ? createCode(client) : cancelCode(client).then(loadCode)),
    onSuccess: showCode,
  });

  const code = query.data;
  const remainingSeconds = useCountdown(
    code?.state === 'active' ? query.dataUpdatedAt + code.expiresInSeconds * 1000 : 0,
  );
  return {
    code,
    state: code?.state === 'active' && remainingSeconds === 0 ? 'expired' : code?.state,
    remainingSeconds,
    loadError: query.error,
    reloadCode: query.refetch,
    actionError: action.error,
    runningAction: action.isPending ? action.variables : null,
    generateCode: () => action.mutate('create'),
    cancelActiveCode: () => action.mutate('cancel'),
  };
}
