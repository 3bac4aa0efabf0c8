import { cutChapters } from './cutChapters.js';
import { titleCase } from './titles.js';

const readTitle = paragraph => /^\p{Lu}[\p{Lu} ,'’-]+\.?$/u.test(paragraph) ? titleCase(paragraph) : null;

/** One work a fable, its moral included. Throws if the paragraphs do not match `collection`. */
export function cutFables(paragraphs, collection) {
    const fables = cutChapters(paragraphs, collection, readTitle);
    const kept = fables.filter(({ heading }) => heading !== collection.leftOut);

    if (kept.length === fables.length) {
        throw new Error(`the fable to leave out, "${collection.leftOut}", was not found`);
    }

    return kept.map(({ heading, text }) => ({ title: heading, author: collection.author, kind: 'fable', sections: [{ title: '', text }] }));
}
