import * as Notifications from 'expo-notifications';

const CHANNELS = { alerts: 'Service alerts', reminders: 'Get-off reminders' };

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

// The platform's name tells the gateway whether to send through APNs or FCM.
const tokenOf = ({ type, data }) => `${type}:${data}`;

function noticeOf({ request }, opened) {
  const { title, body, data } = request.content;
  return { title, body, data, opened };
}

async function requestPermission() {
  // Android shows no prompt until a channel exists. On iOS this does nothing.
  for (const [id, name] of Object.entries(CHANNELS)) {
    const importance = Notifications.AndroidImportance.HIGH;
    await Notifications.setNotificationChannelAsync(id, { name, importance });
  }
  return (await Notifications.requestPermissionsAsync()).granted;
}

export const expoPushService = {
  requestPermission,

  async register() {
    if (!(await requestPermission())) return null;
    return tokenOf(await Notifications.getDevicePushTokenAsync());
  },

  onTokenChange(listener) {
    const subscription = Notifications.addPushTokenListener((token) => listener(tokenOf(token)));
    return () => subscription.remove();
  },

  onNotification(listener) {
    function onTap(response) {
      Notifications.clearLastNotificationResponse();
      listener(noticeOf(response.notification, true));
    }
    const subscriptions = [
      Notifications.addNotificationReceivedListener((shown) => listener(noticeOf(shown, false))),
      Notifications.addNotificationResponseReceivedListener(onTap),
    ];
    // A tap that launched the app came before anything was listening.
    const launchTap = Notifications.getLastNotificationResponse();
    if (launchTap) onTap(launchTap);
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },

  scheduleLocal: (title, body, when) =>
    Notifications.scheduleNotificationAsync({
      content: { title, body, sound: true },
      trigger: {
        channelId: 'reminders',
        ...(when && { type: Notifications.SchedulableTriggerInputTypes.DATE, date: when }),
      },
    }),

  cancelLocal: (id) => Notifications.cancelScheduledNotificationAsync(id),
};
