// Writes the browser build to app/dist, unless it is newer than everything that it is made from.
import './install.js';

import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

import { root, runExpo } from './run.js';

const NOT_SOURCES = ['dist', 'node_modules', '.expo', 'ios', 'android'];
const dist = join(root, 'app/dist');

const changedAt = (path) => statSync(path, { throwIfNoEntry: false })?.mtimeMs ?? 0;

const lastChangeIn = (folder) =>
  Math.max(
    0,
    ...readdirSync(folder, { withFileTypes: true })
      .filter(({ name }) => !NOT_SOURCES.includes(name))
      .map((entry) => (entry.isDirectory() ? lastChangeIn : changedAt)(join(folder, entry.name))),
  );

const lastChange = Math.max(
  lastChangeIn(join(root, 'app')),
  lastChangeIn(join(root, 'domain')),
  changedAt(join(root, 'package-lock.json')),
);

if (changedAt(join(dist, 'index.html.gz')) < lastChange) {
  runExpo(['export', '--platform', 'web']);
  // The server sends these as they are, instead of compressing on every request.
  for (const name of readdirSync(dist, { recursive: true })) {
    const file = join(dist, name);
    if (/\.(js|html|ttf)$/.test(name))
      writeFileSync(`${file}.gz`, gzipSync(readFileSync(file), { level: 9 }));
  }
}
