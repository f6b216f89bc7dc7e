// npm runs this before packing, and when installing from git: both must ship the built app.
// `npm ci` runs it too, where a build would only delay the tests.
if (process.env.npm_command !== 'ci') await import('./build.js');
