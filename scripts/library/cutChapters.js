import { closesWith, opensWith } from './cues.js';
import { asProse } from './plainText.js';

/**
 * Cuts paragraphs into `count` chapters, from the heading above the `opening` words to the `closing` words. That leaves
 * out all that an edition puts round the work: header, credits, contents, prefaces, index and licence.
 *
 * `readHeading(paragraph)` gives a heading, or null for text. Returns `[{ heading, text }]`, or throws what was wrong.
 */
export function cutChapters(paragraphs, { opening, closing, count }, readHeading) {
    const first = paragraphs.findIndex(paragraph => opensWith(paragraph, opening));
    const last = paragraphs.findLastIndex(paragraph => closesWith(paragraph, closing));

    if (first < 0 || last < first) {
        throw new Error(first < 0 ? `its opening words, "${opening}", were not found` : `its closing words, "${closing}", were not found`);
    }

    const start = paragraphs.slice(0, first).findLastIndex(readHeading);
    const chapters = [];

    if (start < 0) {
        throw new Error('its first heading was not found');
    }

    for (const paragraph of paragraphs.slice(start, last + 1)) {
        const heading = readHeading(paragraph);

        if (heading) {
            chapters.push({ heading, body: [] });
        } else {
            chapters.at(-1).body.push(paragraph);
        }
    }

    if (chapters.length !== count) {
        throw new Error(`${chapters.length} headings were found where ${count} were expected`);
    }

    return chapters.map(({ heading, body }) => ({ heading, text: asProse(body) }));
}
