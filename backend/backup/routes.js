import * as v from 'valibot';

import { LIMITS } from '../../domain/records/limits.js';
import { Refusal } from '../core/errors.js';
import { described, refusal } from '../core/schemas.js';
import { readBackup, saveBackup } from './backups.js';

const GZIP = 'application/gzip';
const BINARY = { type: 'string', format: 'binary' };

const snapshot = v.pipe(
  v.instance(Buffer, `Send the backup as ${GZIP}.`),
  v.check((bytes) => bytes.length > 0, 'The backup is empty.'),
);

// A proxy may mark an ETag as weak on its way to the phone.
const revisionIn = (header = '') => /^(?:W\/)?"([\w-]+)"$/.exec(header)?.[1];

const DOWNLOADS = [
  { url: '/backup', age: 0, summary: 'Download the latest backup' },
  { url: '/backup/previous', age: 1, summary: 'Download the backup before the latest' },
];

export async function backupRoutes(app, { db }) {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser(GZIP, { parseAs: 'buffer' }, (request, body, done) => done(null, body));

  const upload = {
    summary: 'Store a backup, unopened',
    consumes: [GZIP],
    headers: v.looseObject({
      'if-match': v.optional(
        described('The ETag of the latest backup, once one exists', v.string()),
      ),
    }),
    body: v.pipe(snapshot, v.metadata(BINARY)),
    response: {
      200: described('Stored; also in the ETag header', v.object({ revision: v.string() })),
      412: refusal('The server holds a backup that this device has not seen'),
      413: refusal('Over 5 MB'),
    },
  };
  const bodyLimit = LIMITS.backupPackedBytes;
  app.put('/backup', { schema: upload, bodyLimit }, async ({ account, headers, body }, reply) => {
    const revision = await saveBackup(db, account.id, revisionIn(headers['if-match']), body);
    if (!revision)
      throw new Refusal(412, 'This account has a backup that this device has not seen.');
    reply.header('etag', `"${revision}"`);
    return { revision };
  });

  for (const { url, age, summary } of DOWNLOADS) {
    const schema = {
      summary,
      response: {
        200: {
          description: 'The backup, with its revision in the ETag header',
          content: { [GZIP]: { schema: BINARY } },
        },
        404: refusal('There is no such backup'),
      },
    };
    app.get(url, { schema }, async ({ account }, reply) => {
      const backup = await readBackup(db, account.id, age);
      if (!backup) throw new Refusal(404, 'There is no backup to download.');
      reply.type(GZIP).header('etag', `"${backup.revision}"`);
      return backup.body;
    });
  }
}
