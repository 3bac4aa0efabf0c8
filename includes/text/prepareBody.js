import { createBodyWriter } from './bodyWriter.js';
import { splitPassages } from './passage.js';
import { findSentences } from './sentences.js';
import { tidy } from './tidy.js';
import { splitWords } from './words.js';

const PASSES = 4;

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

    for (const section of sections) {
        writer.startChapter(section.title);

        for (const text of splitPassages(section.text)) {
            const tidied = yield* pass(text, tidy(text));
            const passage = yield* pass(text, splitWords(tidied));
            const sentences = yield* pass(text, findSentences(passage));

            yield* pass(text, writer.addPassage(passage, sentences));
        }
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
