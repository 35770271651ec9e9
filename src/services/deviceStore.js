import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { showToast } from './toast';

export const FORMAT_VERSION = 1;

const stores = [];

// A store that could not be read starts empty, and saving that would wipe what is still on the device.
const unreadKeys = new Set();

async function getItem(key) {
  unreadKeys.add(key);
  const text = await AsyncStorage.getItem(key);
  unreadKeys.delete(key);
  return text;
}

function setItem(key, text) {
  if (unreadKeys.has(key)) return showToast("Couldn't save. Close Stopside and open it again");
  return AsyncStorage.setItem(key, text).catch(() =>
    showToast("Couldn't save. Your phone's storage may be full"),
  );
}

const storage = createJSONStorage(() => ({ ...AsyncStorage, getItem, setItem }));

// A zustand store kept on the device. Each field is a zod schema whose `.catch()` gives its default,
// so a field that is missing or damaged costs no other.
export function createDeviceStore(name, fields) {
  const read = (stored) => z.object(fields).parse({ ...stored });
  const store = create(
    persist(() => read({}), {
      name: `stopside.${name}`,
      version: FORMAT_VERSION,
      storage,
      merge: read,
    }),
  );
  stores.push(store);
  return store;
}

// A list field that drops a damaged entry and keeps the rest.
export function listOf(entry) {
  return z
    .array(entry.nullable().catch(null))
    .transform((entries) => entries.filter((value) => value !== null))
    .catch([]);
}

export function openDeviceStores() {
  return Promise.all(stores.map((store) => store.persist.rehydrate()));
}
