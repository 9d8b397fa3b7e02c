// Runs Notifee's real JavaScript, with its validation, over a mock of its Android module.
import notifee, {AlarmType, AndroidNotificationSetting, AuthorizationStatus, EventType} from '@notifee/react-native';
import {NativeModules} from 'react-native';
import {createNotifications} from '../notifications';

jest.mock('@notifee/react-native', () => {
  const reactNative = require('react-native');
  reactNative.Platform.OS = 'android';
  const methodNames = [
    'addListener',
    'removeListeners',
    'cancelAllNotifications',
    'cancelTriggerNotifications',
    'createChannel',
    'createTriggerNotification',
    'getInitialNotification',
    'getNotificationSettings',
    'isChannelBlocked',
    'requestPermission',
  ];
  const methods = Object.fromEntries(methodNames.map((name) => [name, jest.fn(async () => null)]));
  reactNative.NativeModules.NotifeeApiModule = {ANDROID_API_LEVEL: 35, ...methods};
  return jest.requireActual('@notifee/react-native');
});

const nativeModule = NativeModules.NotifeeApiModule;
const REMINDER = {id: 'afternoon', time: '17:50', title: 'Title', body: 'Body'};
const SCHEDULE = {channelName: 'Reminders', reminders: [REMINDER]};

let notifications;

function setSettings({
  authorizationStatus = AuthorizationStatus.AUTHORIZED,
  alarm = AndroidNotificationSetting.ENABLED,
}) {
  nativeModule.getNotificationSettings.mockResolvedValue({authorizationStatus, android: {alarm}});
}

function getLastTrigger() {
  return nativeModule.createTriggerNotification.mock.lastCall[1];
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({now: new Date('2026-06-10T16:00:00-03:00')});
  jest.spyOn(notifee, 'onBackgroundEvent');
  jest.spyOn(notifee, 'onForegroundEvent');
  setSettings({});
  notifications = createNotifications();
});
afterEach(() => jest.useRealTimers());

test('a reminder opens the app, and has the channel and the small icon', async () => {
  await notifications.replaceReminders(SCHEDULE);

  const [{id: channelId}] = nativeModule.createChannel.mock.lastCall;
  expect(nativeModule.createTriggerNotification.mock.lastCall[0]).toMatchObject({
    id: 'afternoon',
    android: {channelId, smallIcon: 'ic_notification', pressAction: {launchActivity: 'default'}},
  });
});

test.each([
  ['17:50', '2026-06-10T17:50:00-03:00'],
  ['16:00', '2026-06-11T16:00:00-03:00'],
  ['00:00', '2026-06-11T00:00:00-03:00'],
])('at 16:00, a reminder for %s repeats daily from %s', async (time, firstOccurrence) => {
  await notifications.replaceReminders({...SCHEDULE, reminders: [{...REMINDER, time}]});

  expect(getLastTrigger()).toMatchObject({timestamp: Date.parse(firstOccurrence), repeatFrequency: 1});
});

test.each([
  ['permitted', AndroidNotificationSetting.ENABLED, AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE],
  ['not permitted', AndroidNotificationSetting.DISABLED, AlarmType.SET_AND_ALLOW_WHILE_IDLE],
])('the alarm type fits exact alarms that are %s', async (_, alarm, expectedType) => {
  setSettings({alarm});

  await notifications.replaceReminders(SCHEDULE);

  expect(getLastTrigger().alarmManager).toEqual({type: expectedType});
});

test('a replacement cancels the previous triggers', async () => {
  await notifications.replaceReminders({...SCHEDULE, reminders: []});

  expect(nativeModule.cancelTriggerNotifications).toHaveBeenCalledTimes(1);
});

test('a cancellation waits for an unfinished replacement', async () => {
  await Promise.all([notifications.replaceReminders(SCHEDULE), notifications.cancelReminders()]);

  const [creationOrder] = nativeModule.createTriggerNotification.mock.invocationCallOrder;
  expect(nativeModule.cancelAllNotifications.mock.invocationCallOrder[0]).toBeGreaterThan(creationOrder);
});

test('a failed replacement does not block a cancellation', async () => {
  nativeModule.createChannel.mockRejectedValueOnce(new Error('Failure'));
  await expect(notifications.replaceReminders(SCHEDULE)).rejects.toThrow('Failure');

  await notifications.cancelReminders();

  expect(nativeModule.cancelAllNotifications).toHaveBeenCalledTimes(1);
});

test.each([
  ['NOT_DETERMINED', false],
  ['DENIED', false],
  ['AUTHORIZED', true],
  ['PROVISIONAL', true],
])('with the status %s, hasPermission is %s', async (status, expectedResult) => {
  setSettings({authorizationStatus: AuthorizationStatus[status]});

  expect(await notifications.hasPermission()).toBe(expectedResult);
});

test('a blocked channel counts as a missing permission', async () => {
  nativeModule.isChannelBlocked.mockResolvedValueOnce(true);

  expect(await notifications.hasPermission()).toBe(false);
});

test('the press that launched the app reaches the listener', async () => {
  nativeModule.getInitialNotification.mockResolvedValueOnce({notification: REMINDER});
  const listener = jest.fn();

  notifications.subscribeToPresses(listener);
  await jest.runAllTimersAsync();

  expect(listener).toHaveBeenCalledTimes(1);
});

test('a background press is kept until there is a listener', async () => {
  const [handleEvent] = notifee.onBackgroundEvent.mock.lastCall;
  await handleEvent({type: EventType.PRESS});
  const listener = jest.fn();

  notifications.subscribeToPresses(listener);

  expect(listener).toHaveBeenCalledTimes(1);
});

test.each([
  ['PRESS', 1],
  ['DELIVERED', 0],
  ['DISMISSED', 0],
])('a foreground %s event calls the listener %i times', async (type, expectedCount) => {
  const listener = jest.fn();
  notifications.subscribeToPresses(listener);
  const [handleEvent] = notifee.onForegroundEvent.mock.lastCall;

  await handleEvent({type: EventType[type]});

  expect(listener).toHaveBeenCalledTimes(expectedCount);
});
