import {useQuery} from '@tanstack/react-query';
import {useMemo} from 'react';
import {listReminders} from '../domain/reminders';
import {useServices} from '../services/ServicesContext';
import {useRecords} from './storeHooks';

/** Returns the result of `listReminders` for the signed-in patient. */
export function useReminders() {
  const settings = useRecords('reminderSettings');
  const products = useRecords('homeProducts');
  return useMemo(() => listReminders(settings, products), [settings, products]);
}

/**
 * `hasPermission` is undefined until it is read. The session refetches its queries on foreground, so it follows a change
 * in the system settings. `requestPermission` resolves with the new value.
 */
export function useNotificationPermission() {
  const {notifications} = useServices();
  const {data, refetch} = useQuery({queryKey: ['notificationPermission'], queryFn: notifications.hasPermission});

  async function requestPermission() {
    await notifications.requestPermission();
    return (await refetch()).data;
  }

  return {hasPermission: data, requestPermission};
}
