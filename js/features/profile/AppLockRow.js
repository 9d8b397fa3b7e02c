import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {Notice} from '../../components/Notice';
import {SwitchRow} from '../../components/SwitchRow';
import {useAppLock} from '../../session/AppLockContext';
import {spacing} from '../../theme/tokens';

const MESSAGE_KEYS_BY_RESULT = {
  failed: 'appLock.failed',
  invalidated: 'appLock.failed',
  noPasscode: 'appLock.needsPasscode',
  notSaved: 'errors.unknown',
};

export function AppLockRow() {
  const {t} = useTranslation();
  const appLock = useAppLock();
  const isEnabled = useStore(appLock.state, ({status}) => status === 'locked' || status === 'unlocked');
  const [result, setResult] = useState(null);
  const messageKey = MESSAGE_KEYS_BY_RESULT[result];

  async function toggleLock() {
    if (result !== 'pending') {
      setResult('pending');
      const promptTitle = t(isEnabled ? 'appLock.disablePrompt' : 'appLock.enablePrompt');
      setResult(await appLock.setEnabled(!isEnabled, promptTitle).catch(() => 'notSaved'));
    }
  }

  return (
    <View style={messageKey && styles.rowWithNotice}>
      <SwitchRow
        icon="lock-outline"
        title={t('appLock.title')}
        description={t('appLock.description')}
        isOn={isEnabled}
        onChange={toggleLock}
      />
      <Notice tone="error" message={messageKey && t(messageKey)} />
    </View>
  );
}

const styles = StyleSheet.create({
  rowWithNotice: {paddingBottom: spacing.gap},
});
