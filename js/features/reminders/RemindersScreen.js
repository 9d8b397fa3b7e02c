import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Footnote, Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {SyncIndicator} from '../../components/SyncIndicator';
import {useToast} from '../../components/Toast';
import {createReminderId} from '../../domain/routineIds';
import {useServices} from '../../services/ServicesContext';
import {useNotificationPermission, useReminders} from '../../session/reminderHooks';
import {useSession} from '../../session/SessionContext';
import {ReminderCard} from './ReminderCard';

export function RemindersScreen() {
  const {t} = useTranslation();
  const {store, user} = useSession();
  const {systemSettings} = useServices();
  const showToast = useToast();
  const reminders = useReminders();
  const {hasPermission, requestPermission} = useNotificationPermission();
  // Android reports a permission that was never requested as denied, so only a request tells the two apart.
  const [isDenied, setIsDenied] = useState(false);
  const isBlocked = hasPermission === false && reminders.some(({enabled}) => enabled);

  async function promptForPermission() {
    setIsDenied(!(await requestPermission().catch(() => false)));
  }

  // A reminder stays on after a denial: it fires on the other devices, and on this one once it is permitted.
  async function saveReminder({slot, enabled: wasEnabled}, {time, enabled}) {
    if (enabled && !wasEnabled && !hasPermission) {
      await promptForPermission();
    }
    await store
      .saveRecord('reminderSettings', {id: createReminderId(user.id, slot), slot, time, enabled})
      .catch(() => showToast(t('routine.saveFailed')));
  }

  const permissionFooter = (
    <>
      <Notice
        tone="warning"
        icon="bell-off-outline"
        message={t(isDenied ? 'reminders.permissionDenied' : 'reminders.permissionMissing')}
      />
      {isDenied ? (
        <Button label={t('common.openSettings')} onPress={systemSettings.openSettings} />
      ) : (
        <Button label={t('reminders.allow')} onPress={promptForPermission} />
      )}
    </>
  );
  return (
    <Screen title={t('reminders.title')} footer={isBlocked ? permissionFooter : null}>
      <SyncIndicator />
      {reminders.map((reminder) => (
        <ReminderCard key={reminder.slot} reminder={reminder} onChange={(change) => saveReminder(reminder, change)} />
      ))}
      <Footnote icon="shield-lock-outline" message={t('reminders.explanation')} />
    </Screen>
  );
}
