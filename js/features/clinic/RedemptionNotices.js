import {useTranslation} from 'react-i18next';
import {Notice} from '../../components/Notice';

/** Shows why the last code of `redemption`, which is the result of `useCodeRedemption`, was refused. */
export function RedemptionNotices({redemption}) {
  const {t} = useTranslation();
  const {errorMessage, lockoutSeconds} = redemption;
  if (lockoutSeconds === 0) {
    return <Notice tone="error" message={errorMessage} />;
  }
  const time = {minutes: Math.floor(lockoutSeconds / 60), seconds: lockoutSeconds % 60};
  return <Notice tone="warning" icon="timer-lock-outline" message={t('clinic.code.lockout', time)} />;
}
