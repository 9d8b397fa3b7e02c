import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {redeemCode} from '../../api/clinic';
import {useCountdown} from '../../components/useCountdown';
import {useFormatter} from '../../components/useFormatter';
import {parseAppointmentCode} from '../../domain/appointmentCodeEntry';
import {useClinicAction} from './queries';

/** `redeem(text)` passes the id of the new visit to `onRedeemed`, or sets `errorMessage` to the cause of the failure. */
export function useCodeRedemption(onRedeemed) {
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

  function redeem(text) {
    if (isBlocked) {
      return;
    }
    const {code, error} = parseAppointmentCode(text);
    setErrorMessage(error && t(`validation.${error}`));
    if (code) {
      mutate(code, {onSuccess: ({visitId}) => onRedeemed(visitId)});
    }
  }

  return {redeem, isRedeeming: isPending, isBlocked, lockoutSeconds, errorMessage, setErrorMessage};
}
