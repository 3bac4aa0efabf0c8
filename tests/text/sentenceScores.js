// Scores a splitter, a function from a text to its sentences, on the public sets. Used by tests and by the benchmark.
import { readFileSync } from 'node:fs';

import { sharedPath } from '../support/sharedData.js';

const readSet = name => JSON.parse(readFileSync(sharedPath('sentences', `${name}.json`), 'utf8'));
const withoutSpaces = text => text.replace(/\s/g, '');

function innerBoundaries(sentences) {
    let offset = 0;

    return sentences.slice(0, -1).map(sentence => offset += withoutSpaces(sentence).length);
}

/** F1, from 0 to 100, over the boundaries inside the paragraphs of a GUM set. */
export function boundaryF1(name, split) {
    let agreed = 0;
    let total = 0;

    for (const sentences of readSet(name)) {
        const expected = innerBoundaries(sentences);
        const found = innerBoundaries(split(sentences.join(' ')));

        agreed += found.filter(offset => expected.includes(offset)).length;
        total += expected.length + found.length;
    }

    return 200 * agreed / total;
}

export function goldenRulesPassed(split) {
    const flatten = sentences => sentences.map(withoutSpaces).join(' ');

    return readSet('golden-rules').filter(({ input, sentences }) => flatten(split(input)) === flatten(sentences)).length;
}
