import * as Notifications from 'expo-notifications';
import { expoPushService } from '../../../adapters/expoPushService';

jest.mock('expo-notifications', () => {
  const subscribe = () => ({ remove() {} });
  return {
    AndroidImportance: { HIGH: 6 },
    SchedulableTriggerInputTypes: { DATE: 'date' },
    setNotificationHandler() {},
    setNotificationChannelAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    getDevicePushTokenAsync: jest.fn(async () => ({ type: 'ios', data: 'a1b2' })),
    scheduleNotificationAsync: jest.fn(),
    getLastNotificationResponse: jest.fn(),
    clearLastNotificationResponse: jest.fn(),
    addNotificationReceivedListener: subscribe,
    addNotificationResponseReceivedListener: subscribe,
  };
});

test('no token is made without permission, which is asked for after the channels exist', async () => {
  const { requestPermissionsAsync: ask, setNotificationChannelAsync: addChannel } = Notifications;
  ask.mockResolvedValue({ granted: false });
  expect(await expoPushService.register()).toBeNull();
  expect(Notifications.getDevicePushTokenAsync).not.toHaveBeenCalled();
  expect(addChannel.mock.invocationCallOrder[0]).toBeLessThan(ask.mock.invocationCallOrder[0]);
  ask.mockResolvedValue({ granted: true });
  expect(await expoPushService.register()).toBe('ios:a1b2');
});

test('the tap that launched the app is passed on, and then forgotten', () => {
  const content = { title: 'Road closed', body: 'Line 12', data: { alertId: 'a' } };
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: { request: { content } },
  });
  const listener = jest.fn();
  expoPushService.onNotification(listener)();
  expect(listener.mock.calls).toEqual([[{ ...content, opened: true }]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('a reminder is timed by date, or shown at once', async () => {
  const date = new Date('2027-06-09T08:10:00Z');
  await expoPushService.scheduleLocal('Get off', 'Next stop', date);
  await expoPushService.scheduleLocal('Get off', 'Next stop', null);
  expect(Notifications.scheduleNotificationAsync.mock.calls.map(([call]) => call.trigger)).toEqual([
    { channelId: 'reminders', type: 'date', date },
    { channelId: 'reminders' },
  ]);
});
