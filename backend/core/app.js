import Fastify from 'fastify';
import { sql } from 'kysely';
import * as v from 'valibot';

import { accountRoutes, requireAccount, signInRoute } from '../accounts/routes.js';
import { askRoutes } from '../ask/routes.js';
import { backupRoutes } from '../backup/routes.js';
import { entitlementRoutes } from '../entitlement/routes.js';
import { receiptVerifierFor } from '../entitlement/verifiers.js';
import { webRoutes } from '../web/routes.js';
import { MINUTE_MS } from './clock.js';
import { refuseUnreadable, replyWithDetail } from './errors.js';
import { applySchemas, described, refusal } from './schemas.js';

const JSON_BODY_LIMIT = 256 * 1024;

// A list of what may be logged, so that no header, body, query string or row can slip in.
const LOGGED = {
  req: (request) => ({ method: request.method, route: request.routeOptions?.url }),
  err: (error) => ({ type: error.name, code: error.code, stack: error.stack }),
};

async function serviceRoutes(app, { db }) {
  const schema = {
    summary: 'Check that the server and its database answer',
    security: [],
    response: {
      200: described('Healthy', v.object({ status: v.literal('ok') })),
      503: refusal('The database does not answer'),
    },
  };
  app.get('/health', { schema }, async (request, reply) => {
    try {
      await sql`select 1`.execute(db);
      return { status: 'ok' };
    } catch (err) {
      request.log.error({ err }, 'Health check failed');
      return reply.code(503).send({ detail: 'The database does not answer.' });
    }
  });
  app.get('/openapi.json', { schema: { hide: true } }, async () => app.swagger());
}

async function apiRoutes(api, { db, settings, answerer }) {
  api.addHook('onRequest', (request, reply, done) => {
    reply.header('cache-control', 'no-store').header('x-content-type-options', 'nosniff');
    done();
  });
  api.register(serviceRoutes, { db });
  api.register(signInRoute, { db, limit: settings.SIGN_IN_LIMIT });

  api.register(async (signedIn) => {
    requireAccount(signedIn, db);
    signedIn.register(accountRoutes, { db });
    signedIn.register(entitlementRoutes, { db, verifier: receiptVerifierFor(settings) });
    signedIn.register(backupRoutes, { db });
    signedIn.register(askRoutes, { db, answerer });
  });
}

/** The whole server, not yet listening. Tests may pass their own `webRoot` and `logStream`. */
export function buildApp({ db, settings, answerer, webRoot, logStream }) {
  const app = Fastify({
    logger: { level: settings.LOG_LEVEL, serializers: LOGGED, stream: logStream },
    trustProxy: settings.TRUST_PROXY,
    bodyLimit: JSON_BODY_LIMIT,
    requestTimeout: 5 * MINUTE_MS,
    frameworkErrors: replyWithDetail,
    clientErrorHandler: refuseUnreadable,
  });
  app.setErrorHandler(replyWithDetail);
  applySchemas(app);
  app.register(apiRoutes, { db, settings, answerer });
  app.register(webRoutes, { root: webRoot });
  return app;
}
