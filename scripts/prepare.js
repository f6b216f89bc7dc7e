// npm runs this before packing, and when installing from git: both must ship the built app.
const {
  npm_command: command,
  npm_config_global: isGlobal,
  _PACOTE_NO_PREPARE_: fromGit,
} = process.env;

// npm would link its temporary clone in the package's place, and unpack through that link.
if (fromGit && isGlobal === 'true') {
  console.error(
    'npm cannot build a git URL with --global. Install it without, or run "npm pack <git URL>" and install that file with --global.',
  );
  process.exit(1);
}

// After `npm ci` a build would only delay the tests.
if (command !== 'ci') await import('./build.js');
