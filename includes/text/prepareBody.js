import { createBodyWriter } from './bodyWriter.js';
import { LINK } from './format.js';
import { paceOf } from './marks.js';
import { findSentences } from './sentences.js';
import { GAP, splitWords, WORDS_A_STEP } from './words.js';

const PASSES = 3;

function linkOf(gap, startsSentence) {
    if (gap === GAP.none) {
        return startsSentence ? LINK.joinedSentence : LINK.joined;
    }

    if (gap === GAP.paragraph) {
        return LINK.paragraph;
    }

    return startsSentence ? LINK.sentence : LINK.space;
}

function* writeWords(writer, { words, gaps }, { starts, marks }) {
    for (let index = 0; index < words.length; index++) {
        writer.addWord(words[index], linkOf(gaps[index], starts[index]), paceOf(words[index], marks[index]));

        if ((index + 1) % WORDS_A_STEP === 0) {
            yield index / words.length;
        }
    }
}

/** `prepareBody` as a generator that yields the fraction done after each small slice of work. */
export function* prepareBodyInSteps(sections, { language = null } = {}) {
    const writer = createBodyWriter(language);
    const total = PASSES * sections.reduce((sum, { text }) => sum + text.length, 0);
    let done = 0;

    // Runs one pass over a text, and reports its progress as a fraction of the whole job.
    function* pass(text, steps) {
        let step = steps.next();

        for (; !step.done; step = steps.next()) {
            yield (done + step.value * text.length) / total;
        }

        done += text.length;

        return step.value;
    }

    for (const { title, text } of sections) {
        const passage = yield* pass(text, splitWords(text));
        const sentences = yield* pass(text, findSentences(passage));

        if (passage.words.length > 0) {
            writer.startChapter(title);
        }

        yield* pass(text, writeWords(writer, passage, sentences));
        yield total > 0 ? done / total : 1;
    }

    return writer.finish();
}

/** Turns `[{ title, text }]`, one section a chapter, into `{ stored, wordCount }`. */
export function prepareBody(sections, options) {
    const steps = prepareBodyInSteps(sections, options);
    let step = steps.next();

    while (!step.done) {
        step = steps.next();
    }

    return step.value;
}
