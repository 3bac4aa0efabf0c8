import CRC32 from 'crc-32';
import JSZip from 'jszip';

import { ImportRefusal } from '../ImportRefusal.js';
import { runSteps } from '../runSteps.js';
import { loosePath } from './links.js';
import { walkMarkup } from './markup.js';
import { unreadable } from './unreadable.js';
import { decodeMarkup } from './utf8.js';
import { hasExtendedZip64Record } from './zip64.js';

export const MAX_UNPACKED_BYTES = 32 * 1024 * 1024;

// jszip has no public way to ask for an entry's size or checksum, and keeps neither for an empty one.
const declaredSize = file => file._data.uncompressedSize >>> 0;
const declaredChecksum = file => file._data.crc32 ?? 0;

async function loadZip(bytes) {
    if (hasExtendedZip64Record(bytes)) {
        throw new Error('the zip64 end record has extra data');
    }

    return JSZip.loadAsync(bytes);
}

/** Inflates a file to a list of chunks. The stream stands still during `onStep`, and stops once it passes `room` bytes. */
function inflate(file, room, onStep) {
    const stream = file.internalStream('uint8array');
    const chunks = [];
    let size = 0;
    let rest = null;

    return new Promise((resolve, reject) => {
        async function takeRest() {
            await onStep();
            rest = null;
            stream.resume();
        }

        stream.on('data', chunk => {
            size += chunk.length;
            stream.pause();

            if (size > room) {
                reject(new ImportRefusal('epubTextTooLarge'));
            } else {
                chunks.push(chunk);
                // One compressed block gives many chunks in a row; they share one rest, after the last of them.
                rest ??= Promise.resolve().then(() => size <= room && takeRest()).catch(reject);
            }
        });
        stream.on('error', error => reject(unreadable(error)));
        stream.on('end', () => resolve(Promise.resolve(rest).then(() => chunks)));
        stream.resume();
    });
}

/** jszip checks checksums only by inflating everything on load, pictures and all, with no limit on the size. */
function* verify(file, chunks) {
    let checksum = 0;

    for (const chunk of chunks) {
        checksum = CRC32.buf(chunk, checksum);
        yield;
    }

    if (checksum !== declaredChecksum(file)) {
        throw unreadable(`${file.name} fails its checksum`);
    }
}

/** Opens a zip of markup files. Together, the files read through it may unpack to `MAX_UNPACKED_BYTES`. */
export async function openArchive(bytes) {
    const zip = await loadZip(bytes).catch(error => {
        throw unreadable(error);
    });
    const byLoosePath = new Map(Object.values(zip.files).filter(file => !file.dir).map(file => [loosePath(file.name), file]));
    const find = path => zip.file(path) ?? byLoosePath.get(loosePath(path));
    let room = MAX_UNPACKED_BYTES;

    function open(path) {
        const file = find(path);

        if (!file) {
            throw unreadable(`${path} is missing`);
        }

        return file;
    }

    /** The bytes that these files say they hold. Refuses at once if that is too much; `read` counts the true size. */
    function measure(paths) {
        const size = paths.reduce((sum, path) => sum + declaredSize(open(path)), 0);

        if (size > room) {
            throw new ImportRefusal('epubTextTooLarge');
        }

        return size;
    }

    /** Walks a file's markup with `visitor`, awaiting `onStep` with the fraction walked after each slice of work. */
    async function read(path, visitor, onStep) {
        const file = open(path);
        const rest = () => onStep(0);

        measure([path]);

        const chunks = await inflate(file, room, rest);

        room -= declaredSize(file);
        await runSteps(verify(file, chunks), rest);
        await runSteps(walkMarkup(await runSteps(decodeMarkup(chunks.splice(0)), rest), visitor), onStep);
    }

    return {
        /** The archive's own spelling of a path, or undefined if there is no such file. */
        nameOf: path => find(path)?.name,
        measure,
        read
    };
}
