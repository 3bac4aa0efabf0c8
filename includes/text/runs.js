import { KIND, kindAt } from './characters.js';

const LONGEST_RUN = 4;
const HIRAGANA = /[\u3041-\u309F]/;
const KANA = /[\u3041-\u30FF\uFF66-\uFF9D]/;
const NOUN_AND_PARTICLE = /[^\u3041-\u309F][はがをにへの]$/;
const NEVER_STARTS_A_RUN = /[ぁぃぅぇぉっゃゅょゎんァィゥェォッャュョヮンヵヶー々ゝゞヽヾｧ-ｰ]/;

/** The offset after the character at `offset` and whatever is attached to it. */
export function characterEnd(text, offset) {
    let end = offset + 1;

    while (kindAt(text, end) === KIND.attached) {
        end++;
    }

    return end;
}

/**
 * Where the run of Chinese or Japanese that begins at `start` ends. Most Chinese words are pairs; a Japanese phrase
 * ends where its hiragana does. No single character is left over.
 */
export function runEnd(text, start) {
    const ends = [start];

    while (ends.length <= LONGEST_RUN + 2 && kindAt(text, ends[ends.length - 1]) === KIND.ideograph) {
        ends.push(characterEnd(text, ends[ends.length - 1]));
    }

    const available = ends.length - 1;

    if (available <= 3) {
        return ends[available];
    }

    const sizes = [2, 3, LONGEST_RUN].filter(size => available - size !== 1);

    if (!KANA.test(text.slice(start, ends[LONGEST_RUN]))) {
        return ends[sizes[0]];
    }

    const clean = sizes.filter(size => !NEVER_STARTS_A_RUN.test(text.charAt(ends[size])));
    const endsPhrase = size => HIRAGANA.test(text[ends[size - 1]]) && !HIRAGANA.test(text.charAt(ends[size]));
    const endsInParticle = size => NOUN_AND_PARTICLE.test(text.slice(start, ends[size]));

    return ends[clean.find(endsPhrase) ?? clean.find(endsInParticle) ?? clean.pop() ?? sizes.pop()];
}
