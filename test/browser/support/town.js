import { FEED_GROUPS } from '../../../dev/devServer/createFaults.js';
import { homeStop, riderPlaces } from '../../../dev/sampleTown/riderPlaces.js';

const BOARD_REFRESH_SECONDS = 30;

async function bodyOf(response) {
  if (!response.ok()) throw new Error(`${response.url()} answered ${await response.text()}`);
  return response.json();
}

/** The sample town's controls. When one skips the server's clock, the page's skips with it. */
export function connectToTown({ request, page }) {
  const send = async (name, data = {}) =>
    bodyOf(await request.post(`/dev/controls/${name}`, { data, timeout: 0 }));

  async function control(name, data) {
    const { result, secondsPassed } = await send(name, data);
    // At least far enough for the screen to fetch again.
    const seconds = Math.max(secondsPassed, BOARD_REFRESH_SECONDS);
    if (secondsPassed > 0) await page.clock.fastForward(seconds * 1000);
    return result;
  }

  const feedsIn = (names) => names.flatMap((name) => FEED_GROUPS[name] ?? name);

  return {
    homeStop,
    rider: riderPlaces[0],
    send,

    now: async () => new Date((await bodyOf(await request.get('/dev/scene'))).now * 1000),
    get: async (path) => bodyOf(await request.get(`/server/api${path}`)),

    async wait(seconds) {
      await send('wait', { seconds });
      await page.clock.fastForward(seconds * 1000);
    },

    stageBus: (wanted) => control('stageBus', wanted),
    loseSignal: (bus) => control('loseSignal', bus),
    cancelBus: (bus) => control('cancelBus', bus),
    reachStop: (call) => control('reachStop', call),
    passStop: (call) => control('passStop', call),
    finishTrip: (bus) => control('finishTrip', bus),
    publishAlert: (alert) => control('publishAlert', alert),
    withdrawAlert: (alert) => control('withdrawAlert', alert),
    stopFeeds: (...names) => control('stopFeeds', { feeds: feedsIn(names) }),
    startFeeds: (...names) => control('startFeeds', { feeds: feedsIn(names) }),
    setServer: (state) => control('setServer', { state }),
  };
}
