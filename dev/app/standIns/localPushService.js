import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { collectPushes } from '../devServerClient';
import { useDevSettings } from '../devSettings';

const COLLECT_EVERY_MS = 2000;

/** Stands in for the phone's notification tray. */
export const useTray = create(() => ({ notifications: [] }));

const listeners = new Set();
const timers = new Map();
let token;

function announce({ title, body, data }, opened) {
  for (const listener of listeners) listener({ title, body, data, opened });
}

const isAllowed = () => !useDevSettings.getState().refusesNotifications;

function show({ title, body, data = {} }) {
  if (!isAllowed()) return;
  const notification = { id: randomUUID(), title, body, data };
  useTray.setState(({ notifications }) => ({ notifications: [notification, ...notifications] }));
  announce(notification, false);
}

export function dismissNotification(notification) {
  useTray.setState(({ notifications }) => ({
    notifications: notifications.filter((other) => other !== notification),
  }));
}

export function openNotification(notification) {
  dismissNotification(notification);
  announce(notification, true);
}

async function showNewPushes() {
  // Offline, they wait on the server, as real ones do.
  const pushes = await collectPushes(token).catch(() => []);
  pushes.forEach(show);
}

export const localPushService = {
  requestPermission: async () => isAllowed(),

  async register() {
    if (!isAllowed()) return null;
    if (!token) setInterval(showNewPushes, COLLECT_EVERY_MS);
    token ??= `local-${randomUUID()}`;
    return token;
  },

  onNotification(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },

  onTokenChange: () => () => {},

  async scheduleLocal(title, body, when) {
    const id = randomUUID();
    timers.set(
      id,
      setTimeout(() => show({ title, body }), when ? when - Date.now() : 0),
    );
    return id;
  },

  async cancelLocal(id) {
    clearTimeout(timers.get(id));
    timers.delete(id);
  },
};
