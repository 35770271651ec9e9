import { Linking } from 'react-native';
import { showToast } from './toast';

export function openLink(url) {
  Linking.openURL(url).catch(() => showToast("Couldn't open that link"));
}
