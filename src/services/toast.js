import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const READING_MS = 3500;
const DECIDING_MS = 7000;

export function showToast(text, { action } = {}) {
  Toast.show({
    type: 'message',
    text1: text,
    props: { action },
    visibilityTime: action ? DECIDING_MS : READING_MS,
  });
  AccessibilityInfo.announceForAccessibility(text);
}
