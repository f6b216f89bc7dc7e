import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

import { root, runExpo } from './run.js';

const dist = join(root, 'app/dist');

runExpo(['export', '--platform', 'web']);

// The server sends these as they are, instead of compressing on every request.
for (const name of readdirSync(dist, { recursive: true })) {
  if (!/\.(js|css|html|ttf)$/.test(name)) continue;
  const file = join(dist, name);
  writeFileSync(`${file}.gz`, gzipSync(readFileSync(file), { level: 9 }));
}
