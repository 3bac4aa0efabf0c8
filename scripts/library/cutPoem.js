import { closesWith, opensWith } from './cues.js';

const countLines = text => text.split(/\n+/).length;

/** Whole stanzas from `start`, until there are at least `lines` lines. */
function stanzasFrom(paragraphs, start, lines) {
    let text = paragraphs[start];

    for (let next = start + 1; next < paragraphs.length && countLines(text) < lines; next++) {
        text += `\n\n${paragraphs[next]}`;
    }

    return text;
}

/** The poem that `poem`, an entry of poems.js, describes. Its opening words may also be in a heading, a note or an index. */
export function cutPoem(paragraphs, { title, author, opening, closing, lines }) {
    const text = paragraphs
        .flatMap((paragraph, index) => opensWith(paragraph, opening) ? stanzasFrom(paragraphs, index, lines) : [])
        .find(verse => countLines(verse) === lines && closesWith(verse, closing));

    if (!text) {
        throw new Error(`"${title}" was not found as ${lines} lines from "${opening}" to "${closing}"`);
    }

    return { title, author, kind: 'poem', sections: [{ title: '', text }] };
}
