import { screen } from '@testing-library/react-native';
import { showMap } from '../map/nativeMap';
import { openApp, pass, settle } from '../support';
import { aJourney, MY_SEQ } from './journeys';

export const approach = () => screen.getByTestId('approach');
export const stopLabels = () =>
  screen.getAllByTestId('trip-stop').map((row) => row.props.accessibilityLabel);

export async function track(
  journey,
  { link = `/track/trip-1?stopId=stop-3&seq=${MY_SEQ}`, answers, ...options } = {},
) {
  const app = await openApp({
    link,
    answers: { '/trips/:id': () => aJourney(journey), ...answers },
    ...options,
  });
  await showMap();
  return {
    ...app,
    async nextPoll(next) {
      app.server.answer('/trips/:id', () => aJourney(next));
      await pass(15);
      await settle();
    },
  };
}
