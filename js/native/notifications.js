// The only file that uses Notifee.
import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  RepeatFrequency,
  TriggerType,
} from '@notifee/react-native';
import {createSerialQueue} from '../domain/createSerialQueue';
import {getNextOccurrence} from '../domain/reminders';

const CHANNEL_ID = 'routine';
// Notifee rejects a timestamp that has passed by the time it validates the trigger.
const MIN_TRIGGER_DELAY_MS = 1000;

function isAuthorized({authorizationStatus}) {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

function createDailyTrigger(time, isExactAlarmPermitted) {
  return {
    type: TriggerType.TIMESTAMP,
    timestamp: getNextOccurrence(time, Date.now() + MIN_TRIGGER_DELAY_MS).getTime(),
    repeatFrequency: RepeatFrequency.DAILY,
    alarmManager: {
      type: isExactAlarmPermitted ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
    },
  };
}

async function replaceTriggers({channelName, reminders}) {
  await notifee.cancelTriggerNotifications();
  if (reminders.length === 0) {
    return;
  }
  const settings = await notifee.getNotificationSettings();
  const isExactAlarmPermitted = settings.android.alarm === AndroidNotificationSetting.ENABLED;
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: channelName,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  for (const {id, time, title, body} of reminders) {
    const android = {channelId: CHANNEL_ID, smallIcon: 'ic_notification', pressAction: {id: 'default'}};
    await notifee.createTriggerNotification(
      {id, title, body, android, ios: {sound: 'default'}},
      createDailyTrigger(time, isExactAlarmPermitted),
    );
  }
}

/** Call it outside any component: Android delivers a press to a background handler before the app renders. */
export function createNotifications() {
  // An unfinished replacement must not add a trigger after a cancellation.
  const enqueueOperation = createSerialQueue();
  let pressListener = null;
  let hasUnhandledPress = false;

  function reportPress() {
    hasUnhandledPress = !pressListener;
    pressListener?.();
  }

  async function handleEvent({type}) {
    if (type === EventType.PRESS) {
      reportPress();
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    /** Resolves with false when the permission is missing, or the user has turned off the Android channel. */
    hasPermission: async () =>
      isAuthorized(await notifee.getNotificationSettings()) && !(await notifee.isChannelBlocked(CHANNEL_ID)),
    /** Shows the system's prompt, unless the user has already answered it. */
    async requestPermission() {
      await notifee.requestPermission({alert: true, sound: true, badge: false, carPlay: false});
    },
    /** Takes `{channelName, reminders}`. Each reminder is `{id, time, title, body}` and fires daily at `HH:mm`. */
    replaceReminders: (schedule) => enqueueOperation(() => replaceTriggers(schedule)),
    /** Also removes the reminders that are on display. */
    cancelReminders: () => enqueueOperation(() => notifee.cancelAllNotifications()),
    /** Calls `listener` for the press that launched the app and for every later one. Returns a function that unsubscribes. */
    subscribeToPresses(listener) {
      pressListener = listener;
      if (hasUnhandledPress) {
        reportPress();
      }
      notifee.getInitialNotification().then((initialNotification) => initialNotification && reportPress());
      return () => (pressListener = null);
    },
  };
}
