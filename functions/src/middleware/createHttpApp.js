import compression from 'compression';
import cors from 'cors';
import express from 'express';
import { limitRate } from './rateLimit.js';
import { answerErrors, MAX_BODY_BYTES, notFound, tooLarge } from './refusals.js';

// A smaller answer fits a connection's first flight of packets, so zipping it would gain no time.
const COMPRESS_FROM_BYTES = 14_000;

/** What every function's routes share: limits, the server's time and the form of a refusal. */
export function createHttpApp({ clock, log, callsPerMinute, routers }) {
  const app = express().disable('x-powered-by').disable('etag');
  // Google's front end appends the caller's address; entries before it can be forged.
  app.set('trust proxy', 1);
  app.use(cors({ exposedHeaders: 'X-Server-Time', maxAge: 86400 }));
  app.use((request, response, next) => {
    response.setHeader('X-Server-Time', clock.now() * 1000);
    response.setHeader('Cache-Control', 'no-store');
    // Cloud Functions parses a body before we see it, so express.json's limit would not apply.
    next(request.rawBody?.length > MAX_BODY_BYTES ? tooLarge() : undefined);
  });
  app.use(limitRate(callsPerMinute));
  app.use(express.json({ limit: MAX_BODY_BYTES }));
  app.use(compression({ threshold: COMPRESS_FROM_BYTES }));
  app.use(routers);
  app.use((_request, _response, next) => next(notFound('call')));
  app.use(answerErrors(log));
  return app;
}
