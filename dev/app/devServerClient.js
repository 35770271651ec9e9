import { create as createHttpClient } from 'axios';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { showToast } from '../../src/services/toast';

export const DEV_ORIGIN =
  Platform.OS === 'web' ? globalThis.location.origin : process.env.EXPO_PUBLIC_DEV_SERVER;

const http = createHttpClient({ baseURL: `${DEV_ORIGIN}/dev` });

/** What the launcher is running on, and what has been broken on purpose. */
export const useScene = create(() => ({
  label: '',
  riderPlaces: [],
  controls: [],
  feeds: [],
  stoppedFeeds: [],
}));

export async function refreshScene() {
  const { data } = await http.get('/scene');
  useScene.setState(data);
  return data;
}

export const reportFailure = (error) =>
  showToast(error.response?.data?.error?.message ?? 'The dev server is not answering');

export const runControl = (name, input) =>
  http.post(`/controls/${name}`, input).then(refreshScene).catch(reportFailure);

export const collectPushes = async (token) => (await http.post(`/pushes/${token}`)).data;
