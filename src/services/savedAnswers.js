import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { createDeviceStore, FORMAT_VERSION, listOf } from './deviceStore';

// In characters. Android gives AsyncStorage 6 MB in all, and cannot read back a value over 2 MB.
export const SAVED_TOTAL_LIMIT = 2_500_000;
export const SAVED_ANSWER_LIMIT = 800_000;

const shelf = createDeviceStore('savedAnswers', {
  newestFirst: listOf(z.object({ name: z.string(), size: z.number() })),
});

const savedAnswer = z.object({
  version: z.literal(FORMAT_VERSION),
  body: z.looseObject({}),
  receivedAt: z.number(),
});

const keyOf = (name) => `stopside.answer.${name}`;

export async function readSavedAnswer(name) {
  const text = await AsyncStorage.getItem(keyOf(name));
  return text && savedAnswer.parse(JSON.parse(text));
}

export async function saveAnswer(name, answer) {
  const text = JSON.stringify({ version: FORMAT_VERSION, ...answer });
  if (text.length > SAVED_ANSWER_LIMIT) return;

  const others = shelf.getState().newestFirst.filter((entry) => entry.name !== name);
  let total = text.length;
  const kept = others.filter((entry) => (total += entry.size) <= SAVED_TOTAL_LIMIT);
  shelf.setState({ newestFirst: [{ name, size: text.length }, ...kept] });
  await Promise.all(
    others.slice(kept.length).map((entry) => AsyncStorage.removeItem(keyOf(entry.name))),
  );
  await AsyncStorage.setItem(keyOf(name), text);
}
