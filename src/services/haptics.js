import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

// A phone with no vibration motor rejects, and the rider loses nothing.
const ignore = () => {};

export const haptics = {
  tap: () => impactAsync(ImpactFeedbackStyle.Light).catch(ignore),
  warn: () => notificationAsync(NotificationFeedbackType.Warning).catch(ignore),
};
