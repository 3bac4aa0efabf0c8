import { createBodyWriter } from './bodyWriter.js';
import { LINK, PACE } from './format.js';

const STOP = /[.!?…。！？]['"”’)\]]*$/;
const TITLE = /^(?:Mr|Mrs|Ms|Dr|St|[A-Z])\.$/;

/** `prepareBody` as a generator that yields the fraction done after each small slice of work. */
export function* prepareBodyInSteps(sections, { language = null } = {}) {
    const writer = createBodyWriter(language);

    for (const [number, { title, text }] of sections.entries()) {
        if (text.trim()) {
            writer.startChapter(title);
        }

        for (const paragraph of text.split(/\n\s*\n/)) {
            let ended = false;
            let first = true;

            for (const token of paragraph.match(/\S+/g) ?? []) {
                for (const [part, word] of token.split(/(?<=\w(?:—|--))(?=\w)/).entries()) {
                    const link = first ? LINK.paragraph : (ended && !/^[a-z]/.test(word) ? LINK.sentence : 0) + (part > 0 ? 1 : 0);

                    ended = STOP.test(word) && !TITLE.test(word);
                    first = false;
                    writer.addWord(word, link, (ended ? PACE.stop : /[,;:]['"”’)\]]*$/.test(word) ? PACE.clause : 0)
                    + (word.replace(/^\W+|\W+$/g, '').length > 8 ? PACE.long : 0));
                }
            }
        }

        yield (number + 1) / sections.length;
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
