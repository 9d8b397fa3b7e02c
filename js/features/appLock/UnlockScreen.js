import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {BackHandler, Keyboard, StyleSheet, View} from 'react-native';
import {Portal} from 'react-native-paper';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {EmptyState} from '../../components/states';
import {useAppLock} from '../../session/AppLockContext';
import {RecoverySheet} from './RecoverySheet';

const MESSAGE_KEYS_BY_RESULT = {
  failed: 'appLock.failed',
  invalidated: 'appLock.passcodeRemoved',
  noPasscode: 'appLock.passcodeRemoved',
};

/** Keeps Android's back button from navigating the hidden screens. */
function useExitOnBackPress() {
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, []);
}

/** Shows the system prompt once by itself, and again only when the user asks. */
export function UnlockScreen({isSettingUnreadable}) {
  const {t} = useTranslation();
  const appLock = useAppLock();
  const [result, setResult] = useState(null);
  const [isRecovering, setIsRecovering] = useState(false);
  const messageKey = isSettingUnreadable ? 'appLock.unreadable' : MESSAGE_KEYS_BY_RESULT[result];
  const isPasscodeRemoved = messageKey === 'appLock.passcodeRemoved';

  async function requestUnlock() {
    setResult('pending');
    setResult(await (isSettingUnreadable ? appLock.loadSetting() : appLock.unlockApp(t('appLock.unlockPrompt'))));
  }

  const handleMount = useEffectEvent(() => {
    Keyboard.dismiss();
    requestUnlock();
  });
  useEffect(() => handleMount(), []);
  useExitOnBackPress();

  const footer = (
    <>
      {isPasscodeRemoved ? null : (
        <Button
          label={t('appLock.unlock')}
          icon="lock-open-outline"
          isLoading={result === 'pending'}
          onPress={requestUnlock}
        />
      )}
      <Button
        label={t('appLock.signIn')}
        variant={isPasscodeRemoved ? 'filled' : 'text'}
        onPress={() => setIsRecovering(true)}
      />
    </>
  );
  return (
    <View role="dialog" aria-modal aria-label={t('appLock.lockedTitle')} style={StyleSheet.absoluteFill}>
      <Portal.Host>
        <Screen footer={footer}>
          <EmptyState
            icon="lock-outline"
            title={t('appLock.lockedTitle')}
            message={messageKey ? null : t('appLock.lockedMessage')}
          >
            <Notice tone={isPasscodeRemoved ? 'warning' : 'error'} message={messageKey && t(messageKey)} />
          </EmptyState>
        </Screen>
        {isRecovering ? <RecoverySheet onDismiss={() => setIsRecovering(false)} /> : null}
      </Portal.Host>
    </View>
  );
}
