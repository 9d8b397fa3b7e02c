import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {isTransientError} from '../../api/ApiError';
import {Button} from '../../components/Button';
import {Screen} from '../../components/Screen';
import {EmptyState, ErrorState, LoadingState} from '../../components/states';
import {useFormatter} from '../../components/useFormatter';
import {useAuthFlow} from './AuthFlowContext';

/** Consumes the token of an emailed link. */
export function VerifyLinkScreen({navigation, route}) {
  const {t} = useTranslation();
  const {formatError} = useFormatter();
  const {verifyCredentials} = useAuthFlow();
  const [error, setError] = useState(null);

  async function verifyLink() {
    setError(null);
    try {
      const signupParameters = await verifyCredentials({token: route.params.token});
      if (signupParameters) {
        navigation.replace('SignUp', signupParameters);
      }
    } catch (verifyError) {
      setError(verifyError);
    }
  }

  const verifyOnOpen = useEffectEvent(verifyLink);
  useEffect(() => {
    verifyOnOpen();
  }, []);

  return (
    <Screen title={t('auth.signIn')}>
      {!error ? (
        <LoadingState message={t('auth.verifyingLink')} />
      ) : isTransientError(error) ? (
        <ErrorState error={error} onRetry={verifyLink} />
      ) : (
        <EmptyState icon="link-variant-off" title={t('auth.linkFailedTitle')} message={formatError(error)}>
          <Button
            label={t('auth.requestNewLink')}
            onPress={() => navigation.replace('EmailLink', {purpose: 'signIn'})}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
