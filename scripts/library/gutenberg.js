import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { END_MARKER } from './plainText.js';

const PROJECT_GUTENBERG = 'https://www.gutenberg.org/cache/epub';
const SHARED_FOLDER = '../shared/gutenberg';

const fileName = id => `pg${id}.txt`;
const decode = bytes => new TextDecoder('utf-8', { fatal: true }).decode(bytes);

export const defaultLocation = () => existsSync(SHARED_FOLDER) ? SHARED_FOLDER : PROJECT_GUTENBERG;

function folderReader(folder) {
    return async ({ id, cut }) => {
        const file = path.join(folder, fileName(id));

        if (!existsSync(file)) {
            throw new Error(`there is no ${file}`);
        }

        return cut(decode(readFileSync(file)));
    };
}

/** Returns `download(url)`. Once the host has failed to answer, later calls fail at once for the same reason. */
function createDownloader(timeoutMs) {
    let outage = null;

    return async url => {
        if (outage) {
            throw outage;
        }

        const signal = AbortSignal.timeout(timeoutMs);
        let response;

        try {
            response = await fetch(url, { signal });

            const bytes = await response.arrayBuffer();

            if (response.ok) {
                return bytes;
            }
        } catch (error) {
            if (response && !signal.aborted) {
                throw new Error(`the download of ${url} broke off`);
            }

            outage = new Error(`${new URL(url).host} could not be reached (${error.cause?.code ?? (error.cause ?? error).message})`);
            throw outage;
        }

        throw new Error(`${url} answered with status ${response.status}`);
    };
}

function keep(file, text) {
    const partial = `${file}.${process.pid}.part`;

    mkdirSync(path.dirname(file), { recursive: true });
    writeFileSync(partial, text);
    renameSync(partial, file);
}

function hostReader(baseUrl, cache, timeoutMs) {
    const download = createDownloader(timeoutMs);
    // Another host may have other editions.
    const folder = path.join(cache, createHash('sha1').update(baseUrl).digest('hex').slice(0, 8));

    return async ({ id, cut }) => {
        const file = path.join(folder, fileName(id));

        if (existsSync(file)) {
            return cut(readFileSync(file, 'utf8'));
        }

        const text = decode(await download(`${baseUrl}/${id}/${fileName(id)}`));

        // An error page or half a book can come with status 200. Only an end marker or a clean cut proves a text whole.
        if (END_MARKER.test(text)) {
            keep(file, text);

            return cut(text);
        }

        const works = cut(text);

        keep(file, text);

        return works;
    };
}

/** Returns `read(source)`, which gives a source's works from `location`: a folder, or a base URL cached under `cache`. */
export function createReader(location, { cache, timeoutMs }) {
    return /^https?:\/\//i.test(location) ? hostReader(location.replace(/\/+$/, ''), cache, timeoutMs) : folderReader(location);
}
