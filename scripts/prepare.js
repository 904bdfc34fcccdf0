// npm runs this after each install in the checkout, where nothing need be built yet, and when it
// installs the package from a git URL, where this is the only chance to build.
import { execSync } from 'node:child_process';
import path from 'node:path';

const { npm_config_global, npm_config_local_prefix, _PACOTE_NO_PREPARE_ } = process.env;

// In this case npm links the global folder to a clone that it then deletes, and reports success.
if (npm_config_global && _PACOTE_NO_PREPARE_) {
  console.error(
    'npm cannot build a git URL during a global install. Leave out --global, or run\n' +
      '`npm pack <the URL>` and install the file that it makes with --global.',
  );
  process.exit(1);
}

const isForAnotherProject = path.resolve(npm_config_local_prefix ?? '.') !== process.cwd();
if (npm_config_global || isForAnotherProject) {
  const env = { ...process.env, npm_config_global: 'false' };
  execSync('npm run build', { stdio: 'inherit', env });
}
