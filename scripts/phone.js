import './install.js';

import { runExpo } from './run.js';

runExpo(['start', '--go', ...process.argv.slice(2)]);
