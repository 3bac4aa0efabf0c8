import { prepareBody } from '../../includes/text/prepareBody.js';
import { inPieces } from './testLibrary.js';

/** Sentences of ten words, each word named after its index: "W0 w1 … w9. W10 w11 …". */
export function countingText(from, to) {
    return Array.from({ length: to - from }, (_, offset) => from + offset)
        .map(index => `${index % 10 === 0 ? 'W' : 'w'}${index}${index % 10 === 9 ? '.' : ''}`)
        .join(' ');
}

function work(id, title, author, kind, sections) {
    const { stored, wordCount } = prepareBody(sections, { language: 'en' });

    return { id, title, author, kind, wordCount, ...inPieces(stored) };
}

const whole = text => [{ title: '', text }];

/** A stand-in for assets/library/catalog.js. The novel has 1,200 counting words in chapters that start at 0, 400 and 900. */
export const works = [
    work('guide', 'Reading Guide', null, 'article', whole('Rest your eyes on the word. Tap to play, and tap again to pause.')),
    work('novel', 'The Long Tide', 'Ada Marsh', 'book', [
        { title: 'Ebb', text: countingText(0, 400) },
        { title: 'Slack Water', text: countingText(400, 900) },
        { title: 'Flood', text: countingText(900, 1200) }
    ]),
    work('poem', 'Low Water', 'Émile Brontë', 'poem', whole('The boats lie down, the gulls stand up,\n\nthe harbour is an empty cup.')),
    work('fable', 'The Gull and the Crab', 'Aesop', 'fable', whole(countingText(0, 100)))
];

export const missing = ['The Lost Volume'];
