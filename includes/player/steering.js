// Where each control leads from a word.

const WORDS_TO_STAY_IN_SENTENCE = 3;

export function rewindTarget(body, index) {
    const start = body.sentenceStart(index);

    return index - start >= WORDS_TO_STAY_IN_SENTENCE || start === 0 ? start : body.sentenceStart(start - 1);
}

export const forwardTarget = (body, index) => Math.min(body.sentenceEnd(index), body.wordCount - 1);

/** The first word of the chapter `step` away, or null if there is no such chapter. */
export const chapterTarget = (body, index, step) => body.chapters[body.chapterAt(index).index + step]?.startWord ?? null;
