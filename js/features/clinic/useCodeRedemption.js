import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {redeemCode} from '../../api/clinic';
import {useCountdown} from '../../components/useCountdown';
import {useFormatter} from '../../components/useFormatter';
import {parseAppointmentCode} from '../../domain/appointmentCodeEntry';
import {useClinicAction} from './queries';

const ENDED_CODE_ERRORS = ['code_expired', 'code_used', 'code_cancelled'];

/**
 * `submitCode(text)` passes the id of the new visit to `onRedeemed`, or sets `errorMessage` to the cause of the failure.
 * `onCodeEnded` is called when the code exists but can never be redeemed.
 */
export function useCodeRedemption({onRedeemed, onCodeEnded}) {
  const {t} = useTranslation();
  const {formatError} = useFormatter();
  const [errorMessage, setErrorMessage] = useState(null);
  const [lockoutEndTime, setLockoutEndTime] = useState(0);
  const lockoutSeconds = useCountdown(lockoutEndTime);
  const sendCode = useClinicAction(redeemCode);

  const {mutate, isPending} = useMutation({
    mutationFn: (code) => sendCode(code),
    onError: (error) =>
      error.retryAfterSeconds
        ? setLockoutEndTime(Date.now() + error.retryAfterSeconds * 1000)
        : setErrorMessage(formatError(error)),
  });
  const isBlocked = isPending || lockoutSeconds > 0;

  function submitCode(text) {
    if (isBlocked) {
      return;
    }
    const {code, error} = parseAppointmentCode(text);
    setErrorMessage(error && t(`validation.${error}`));
    if (code) {
      mutate(code, {
        onSuccess: ({visitId}) => onRedeemed(visitId),
        onError: (failure) => ENDED_CODE_ERRORS.includes(failure.code) && onCodeEnded?.(),
      });
    }
  }

  return {submitCode, isRedeeming: isPending, isBlocked, lockoutSeconds, errorMessage, setErrorMessage};
}
