import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import plugins from 'expo/config-plugins.js';

/** Writes `{ [path under android/app/src]: text }` into the generated project. */
export const withFiles = (config, files) => plugins.withDangerousMod(config, ['android', async mod => {
    for (const [name, text] of Object.entries(files)) {
        const file = path.join(mod.modRequest.platformProjectRoot, 'app/src', name);

        await mkdir(path.dirname(file), { recursive: true });
        await writeFile(file, text);
    }

    return mod;
}]);
