import { openBody } from '../text/body.js';
import { prepareBodyInSteps } from '../text/prepareBody.js';
import { ImportRefusal } from './ImportRefusal.js';
import { runSteps } from './runSteps.js';

export const MAX_TEXT_CHARACTERS = 2000000;

export const isBareLink = text => /^(?:https?:\/\/|www\.)\S+$/i.test(text.trim());

export async function importText(text, { onProgress } = {}) {
    if (text.length > MAX_TEXT_CHARACTERS) {
        throw new ImportRefusal('textTooLong');
    }

    const { stored, wordCount } = await runSteps(prepareBodyInSteps([{ title: '', text }], { language: null }), onProgress);

    if (wordCount === 0) {
        throw new ImportRefusal('noWords');
    }

    return { title: openBody(stored).slice(0, 6), author: null, kind: wordCount > 300 ? 'article' : 'note', origin: 'shared', wordCount, stored };
}
