import { openBody } from '../../includes/text/body.js';
import { prepareBody } from '../../includes/text/prepareBody.js';

export const bodyOf = text => openBody(prepareBody([{ title: '', text }], { language: null }).stored);

export const indexesOf = body => Array.from({ length: body.wordCount }, (_, index) => index);

export function wordsOf(text) {
    const body = bodyOf(text);

    return indexesOf(body).map(body.word);
}

export function factorsOf(text) {
    const body = bodyOf(text);

    return indexesOf(body).map(body.factor);
}

export function sentencesOf(text) {
    const body = bodyOf(text);
    const sentences = [];

    for (let start = 0; start < body.wordCount; start = body.sentenceEnd(start)) {
        sentences.push(body.slice(start, body.sentenceEnd(start)));
    }

    return sentences;
}
