// npm runs this before packing, and when installing from git: both must ship the built app.
import { lstatSync, mkdirSync, realpathSync, unlinkSync } from 'node:fs';
import { join } from 'node:path';

import { root } from './run.js';

const { env } = process;

// For `npm install --global <git URL>`, npm first links its temporary clone where the package
// belongs, and then unpacks through that link into a folder that it deletes.
function removeLinkToTemporaryClone() {
  const modules = process.platform === 'win32' ? 'node_modules' : 'lib/node_modules';
  const place = join(env.npm_config_global_prefix, modules, env.npm_package_name);
  const isLink = lstatSync(place, { throwIfNoEntry: false })?.isSymbolicLink();
  if (!isLink || realpathSync(place) !== realpathSync(root)) return;
  unlinkSync(place);
  mkdirSync(place);
}

// After `npm ci` a build would only delay the tests. In a git install, npm runs this while it
// fetches the clone's dependencies, maybe twice at once, and then again to pack: that run builds.
if (env.npm_command !== 'ci' && !env._PACOTE_NO_PREPARE_) {
  await import('./build.js');
  if (root.includes('git-clone')) removeLinkToTemporaryClone();
}
