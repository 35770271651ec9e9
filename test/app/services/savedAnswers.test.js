import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  readSavedAnswer,
  SAVED_ANSWER_LIMIT,
  SAVED_TOTAL_LIMIT,
  saveAnswer,
} from '../../../src/services/savedAnswers';

const answerOf = (size) => ({ body: { text: 'x'.repeat(size) }, receivedAt: 1 });

test('past its limit the cache drops the answers saved longest ago', async () => {
  const size = SAVED_TOTAL_LIMIT / 4 - 100;
  for (const name of ['a', 'b', 'c', 'd', 'a', 'e']) await saveAnswer(name, answerOf(size));

  const keys = await AsyncStorage.getAllKeys();
  expect(keys.flatMap((key) => key.match(/answer\.(.)/)?.[1] ?? []).sort()).toEqual([
    'a',
    'c',
    'd',
    'e',
  ]);
  expect((await readSavedAnswer('a')).body.text).toHaveLength(size);
});

test('an answer too large to read back is not saved', async () => {
  await saveAnswer('huge', answerOf(SAVED_ANSWER_LIMIT));
  expect(await readSavedAnswer('huge')).toBeNull();
});
