import {createContext, useContext, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {requestMagicLink, signUp, verifyEmail} from '../../api/accounts';
import {useToast} from '../../components/Toast';
import {CONSENT_VERSION, normalizeEmail} from '../../domain/credentials';
import {cleanText} from '../../domain/text';
import {useSessionManager} from '../../session/SessionContext';

const AuthFlowContext = createContext(null);

function buildSignupRequest(signupToken, values, locale) {
  const clinic = {name: cleanText(values.clinicName), registryNumber: cleanText(values.registryNumber)};
  return {
    signupToken,
    displayName: cleanText(values.displayName),
    password: values.password || null,
    role: values.role,
    clinic: values.role === 'clinic' ? clinic : null,
    consentVersion: CONSENT_VERSION,
    locale,
  };
}

/** Holds the request that waits for an emailed code or link. It stays in memory, because it can contain a password. */
export function AuthFlowProvider({children}) {
  const {t, i18n} = useTranslation();
  const {publicClient, startSession} = useSessionManager();
  const showToast = useToast();
  const [request, setRequest] = useState(null);

  const flow = useMemo(() => {
    /** `purpose` is `signUp`, with `signupValues`, or `signIn` or `resetPassword`. */
    async function sendEmail({email, purpose, signupValues}) {
      await requestMagicLink(publicClient, {email: normalizeEmail(email), locale: i18n.language});
      setRequest({email: normalizeEmail(email), purpose, signupValues});
    }

    async function createAccount(signupToken, values) {
      await startSession(await signUp(publicClient, buildSignupRequest(signupToken, values, i18n.language)));
    }

    /** Signs in, or resolves with the parameters of the SignUp screen when the account still has to be created. */
    async function verifyCredentials(credentials) {
      const result = await verifyEmail(publicClient, credentials);
      const {purpose, signupValues} = (result.user ?? result).email === request?.email ? request : {};
      if (result.user) {
        await startSession(result, purpose);
        if (purpose === 'signUp') {
          showToast(t('auth.existingAccount'));
        }
        return null;
      }
      if (!signupValues) {
        return result;
      }
      // The code is already consumed, so after a failure the SignUp screen must continue with the sign-up token.
      return createAccount(result.signupToken, signupValues).then(
        () => null,
        () => result,
      );
    }

    return {request, sendEmail, verifyCredentials, createAccount};
  }, [request, publicClient, startSession, showToast, t, i18n]);

  return <AuthFlowContext value={flow}>{children}</AuthFlowContext>;
}

export function useAuthFlow() {
  return useContext(AuthFlowContext);
}
