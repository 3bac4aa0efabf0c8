// Installs the dependencies when they are missing or out of date. Uses nothing but Node itself.
import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

const readJson = file => JSON.parse(readFileSync(file, 'utf8'));

function isInstalled([name, version]) {
    const manifest = `node_modules/${name}/package.json`;

    return existsSync(manifest) && readJson(manifest).version === version;
}

const { dependencies, devDependencies } = readJson('package.json');

if (!Object.entries({ ...dependencies, ...devDependencies }).every(isInstalled)) {
    // An archive made by `npm pack` has no lock file.
    const command = existsSync('package-lock.json') ? 'ci' : 'install';

    console.error('Installing dependencies…');
    // npm's output goes to stderr, so that it never mixes with what `inspect` prints.
    process.exit(spawnSync(`npm ${command} --include=dev --loglevel=error`, { shell: true, stdio: ['ignore', 2, 2] }).status ?? 1);
}
