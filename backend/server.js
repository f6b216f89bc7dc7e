import { runServer } from './core/start.js';

await runServer(process.env);
