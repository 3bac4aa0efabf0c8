import { clamp } from '../player/speed.js';

const ANCHOR_LENGTH = 48;
const ANCHOR_WORDS = 48;
// Far more than a new preface moves a text, and a bound on the search when the passage is gone.
const SEARCH_WORDS = 50000;

// Letters and digits only: editions differ in quotes and dashes, and versions of the app in where they split words.
const lettersOf = word => word.slice(0, ANCHOR_LENGTH * 2).toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');

function anchorAt(body, wordIndex) {
    const end = Math.min(wordIndex + ANCHOR_WORDS, body.wordCount);
    let anchor = '';

    for (let index = wordIndex; index < end && anchor.length < ANCHOR_LENGTH; index += 1) {
        anchor += lettersOf(body.word(index));
    }

    return anchor.slice(0, ANCHOR_LENGTH);
}

function startsAt(body, index, anchor) {
    const first = index >= 0 && index < body.wordCount ? lettersOf(body.word(index)).slice(0, ANCHOR_LENGTH) : '';

    return first !== '' && anchor.startsWith(first) && anchorAt(body, index) === anchor;
}

function findNearest(body, from, anchor) {
    const reach = Math.min(SEARCH_WORDS, Math.max(from, body.wordCount - from));

    for (let distance = 1; distance <= reach; distance += 1) {
        if (startsAt(body, from + distance, anchor)) {
            return from + distance;
        }

        if (startsAt(body, from - distance, anchor)) {
            return from - distance;
        }
    }

    return from;
}

/** A place to save. Its anchor is the text that starts there, by which it is found again in a rebuilt text. */
export function placeIn(body, wordIndex, finished) {
    return { wordIndex, finished, anchor: anchorAt(body, wordIndex) };
}

/** Finds a saved position in this body, and loads the words there. If its passage is gone, the saved index is the best guess. */
export async function locate(body, position) {
    const last = body.wordCount - 1;
    const finished = position?.finished ?? false;
    let wordIndex = finished ? last : clamp(position?.wordIndex ?? 0, 0, last);

    await body.cover(wordIndex);

    if (!finished && position?.wordIndex > 0 && position.anchor && anchorAt(body, wordIndex) !== position.anchor) {
        const wide = body.fork();

        await wide.cover(wordIndex, SEARCH_WORDS);
        wordIndex = findNearest(wide, wordIndex, position.anchor);
        await body.cover(wordIndex);
    }

    return { wordIndex, finished };
}

export function progressOf(document, position) {
    if (!position) {
        return 0;
    }

    return position.finished ? 1 : Math.min(position.wordIndex, document.wordCount - 1) / document.wordCount;
}
