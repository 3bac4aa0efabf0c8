import { existsSync, mkdirSync, mkdtempSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

function holdsExactly(folder, files) {
    const names = existsSync(folder) ? readdirSync(folder) : [];

    return names.length === files.size && names.every(name => files.get(name) === readFileSync(path.join(folder, name), 'utf8'));
}

/**
 * Makes `folder` hold just `files`, a map of name to content. They are written under `scratch` and then moved into
 * place together, so that a build never sees half a library. A folder that is already right is left alone.
 */
export function replaceFolder(folder, files, scratch) {
    if (holdsExactly(folder, files)) {
        return;
    }

    mkdirSync(scratch, { recursive: true });

    const staging = mkdtempSync(path.join(scratch, 'staging-'));
    const fresh = path.join(staging, 'new');

    try {
        mkdirSync(fresh);
        files.forEach((content, name) => writeFileSync(path.join(fresh, name), content));

        if (existsSync(folder)) {
            renameSync(folder, path.join(staging, 'old'));
        }

        renameSync(fresh, folder);
    } finally {
        rmSync(staging, { recursive: true });
    }
}
