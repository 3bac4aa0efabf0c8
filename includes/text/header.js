import { BLOCK_WORDS, FORMAT_VERSION } from './format.js';

/** A stored body that is cut short, garbled or written by a newer version of the app. */
export class DamagedBodyError extends Error {
    constructor(message, options) {
        super(message, options);
        this.name = 'DamagedBodyError';
    }
}

const risesFromZero = list => list[0] === 0 && list.every((value, i) => Number.isInteger(value) && (i === 0 || value > list[i - 1]));

function isWellFormed({ language, wordCount, chapters, offsets, sums }) {
    const isBlockIndex = list => Array.isArray(list) && list.length === Math.ceil(wordCount / BLOCK_WORDS) + 1 && risesFromZero(list);

    return (language === null || typeof language === 'string')
        && Array.isArray(chapters)
        && chapters.length > 0
        && chapters.every(chapter => Array.isArray(chapter) && typeof chapter[1] === 'string')
        && risesFromZero([...chapters.map(([startWord]) => startWord), wordCount])
        && isBlockIndex(offsets)
        && isBlockIndex(sums);
}

/** The checked header of a stored body of `length`, of which `stored` may be only the start. Its words begin at `textStart`. */
export function readHeader(stored, length = stored?.length) {
    let header;
    let textStart;

    try {
        textStart = stored.indexOf('\n') + 1;
        header = JSON.parse(stored.slice(0, textStart));
    } catch (cause) {
        throw new DamagedBodyError('The body has no readable header.', { cause });
    }

    if (header?.version !== FORMAT_VERSION) {
        throw new DamagedBodyError('The body is in a format that this version cannot read.');
    }

    if (!isWellFormed(header)) {
        throw new DamagedBodyError('The header of the body is garbled.');
    }

    if (length !== textStart + header.offsets[header.offsets.length - 1]) {
        throw new DamagedBodyError('The body is not as long as its header says.');
    }

    return { ...header, textStart };
}
