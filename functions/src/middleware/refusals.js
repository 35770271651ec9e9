/** An answer of "no" that the caller can act on, as opposed to a fault of ours. */
export class Refusal extends Error {
  constructor(status, code, message) {
    super(message);
    this.status = status;
    this.code = code;
  }
}

export const badRequest = (message) => new Refusal(400, 'bad_request', message);
export const notFound = (thing) => new Refusal(404, 'not_found', `No such ${thing}`);
export const outsideCoverage = () => new Refusal(422, 'outside_coverage', 'Outside coverage area');
export const notReady = () => new Refusal(503, 'not_ready', 'Nothing has been imported yet');

export function parseInput(schema, value) {
  const { success, data, error } = schema.safeParse(value);
  if (success) return data;
  const [{ path, message }] = error.issues;
  throw badRequest(path.length > 0 ? `${path.join('.')}: ${message}` : message);
}

export async function currentTimetable(timetables) {
  const timetable = await timetables.current();
  if (!timetable) throw notReady();
  return timetable;
}

// Express and its body parser mark the caller's mistakes with a 4xx status.
function asRefusal(error) {
  if (error instanceof Refusal) return error;
  if (error.status === 413) return tooLarge();
  if (error.type === 'entity.parse.failed') return badRequest('The body is not valid JSON');
  if (error.status >= 400 && error.status < 500) return badRequest(error.message);
  return null;
}

export const MAX_BODY_BYTES = 16_384;
export const tooLarge = () => new Refusal(413, 'too_large', 'The body is over 16 KB');

export const answerErrors = (log) => (error, request, response, _next) => {
  const refusal = asRefusal(error);
  // The route's pattern, since the address itself may hold a position or a query.
  if (!refusal) log.error('A call failed', { route: request.route?.path, error: error.stack });
  const { status, code, message } =
    refusal ?? new Refusal(500, 'server_error', 'Something went wrong on our side');
  response.status(status).json({ error: { code, message } });
};
