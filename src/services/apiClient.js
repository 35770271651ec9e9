import { create, isCancel } from 'axios';
import { bodyToSend, paramsToSend } from './coarsePositions';

const TIMEOUT_MS = 10_000;
const FUNCTION_OF_PATH = { '/search': '/finder', '/plan': '/planner' };
const REFUSAL_STATUSES = [400, 404, 413, 422];

// `kind` is "offline" (the server was not reached), "failed" (it was slow or broke: try again) or
// "refused" (it will not answer this request, and `code` and `message` say why).
class ApiError extends Error {
  constructor(kind, { message = kind, code, status } = {}) {
    super(message);
    Object.assign(this, { name: 'ApiError', kind, code, status });
  }
}

function errorOf({ status, data }) {
  const isRefusal = REFUSAL_STATUSES.includes(status) && data?.error?.code;
  return new ApiError(isRefusal ? 'refused' : 'failed', { ...data?.error, status });
}

export function createApiClient({ serverUrl, serverClock, connection }) {
  const http = create({
    baseURL: serverUrl,
    timeout: TIMEOUT_MS,
    validateStatus: () => true,
  });

  function unreachable() {
    connection.setState({ isOffline: true });
    return new ApiError('offline');
  }

  async function call(path, request) {
    const correctClock = serverClock.startTiming();
    const sentAt = performance.now();
    const url = (FUNCTION_OF_PATH[path] ?? '/api') + path;
    const response = await http.request({ url, ...request }).catch((error) => {
      if (isCancel(error)) throw error;
      // Android reports a time-out as an ordinary network error, so only the wait tells them apart.
      const hasTimedOut = performance.now() - sentAt > TIMEOUT_MS * 0.95;
      throw hasTimedOut ? new ApiError('failed') : unreachable();
    });

    // A Wi-Fi sign-in page answers in the server's place.
    if (response.status === 200 && typeof response.data !== 'object') throw unreachable();

    const serverTime = Number(response.headers['x-server-time']);
    if (serverTime) correctClock(serverTime);
    connection.setState({ isOffline: false });
    if (response.status >= 300) throw errorOf(response);
    return response.data;
  }

  const sender =
    (method) =>
    (path, body, { signal } = {}) =>
      call(path, { method, data: bodyToSend(body), signal });

  return {
    get: (path, { params, signal } = {}) => call(path, { params: paramsToSend(params), signal }),
    post: sender('post'),
    put: sender('put'),
  };
}
