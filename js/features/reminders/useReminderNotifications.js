import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useToast} from '../../components/Toast';
import {useToday} from '../../components/useToday';
import {selectActiveReminders} from '../../domain/reminders';
import {useServices} from '../../services/ServicesContext';
import {useNotificationPermission, useReminders} from '../../session/reminderHooks';

/** Keeps the system's reminders equal to the store's, and opens the Routine tab when one is pressed. */
export function useReminderNotifications() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const {notifications} = useServices();
  const reminders = useReminders();
  const {hasPermission} = useNotificationPermission();
  // Android repeats a trigger from its first instant. A daily rebuild corrects it after a change of UTC offset.
  const today = useToday();

  useEffect(() => {
    if (hasPermission === undefined) {
      return;
    }
    const dailyReminders = (hasPermission ? selectActiveReminders(reminders) : []).map(({slot, time}) => ({
      id: slot,
      time,
      title: t(`reminders.notificationTitles.${slot}`),
      body: t('reminders.notificationBody'),
    }));
    notifications
      .replaceReminders({channelName: t('reminders.title'), reminders: dailyReminders})
      .catch(() => showToast(t('reminders.scheduleFailed')));
  }, [hasPermission, notifications, reminders, showToast, t, today]);

  useEffect(
    () =>
      notifications.subscribeToPresses(() =>
        navigation.popTo('Tabs', {screen: 'Routine', params: {openedAt: Date.now()}}),
      ),
    [navigation, notifications],
  );
}
