import { findAlphanumeric, firstKind, KIND, kindAt } from './characters.js';
import { findFinalMark } from './marks.js';
import { ABBREVIATIONS, AFTER_A_NUMBER, AFTER_AN_ORDINAL, BEFORE_A_NUMBER, BEFORE_AN_ORDINAL, CONNECTIVES, TITLES } from './vocabulary.js';

/** A `leading` abbreviation never ends a sentence; an `ambiguous` one may. */
export const ABBREVIATION = { none: 0, leading: 1, ambiguous: 2 };

const LONGEST = 16;
const LISTED = new Set([...TITLES, ...CONNECTIVES, ...BEFORE_A_NUMBER, ...AFTER_A_NUMBER, ...ABBREVIATIONS]);
const PLAIN_WORD = /^[a-z]{2,}$/;
const LOOK_ALIKE = /^(?:Al|Ed)\.|°[CF]\./;
const INITIAL = /^[\p{Lu}\p{Ll}]\p{M}?$/u;
const DOTTED = /^(?:[\p{Lu}\p{Ll}]{1,2}\.-?){1,7}[\p{Lu}\p{Ll}]$/u;
const CLOCK_TIME = /^[\d:.]+[ap]\.m$/i;
const NUMBER = /^[([]?(?:[A-Z]?\d|[IVXLC]{2,}\b|[ivxlc]+[.,)])/;
const SMALL_NUMBER = /^\d\d?$/;
const BEFORE_LAST_PART = /^.*[-/([]/;

/** A word from its first letter or digit up to its final mark. */
export const stemOf = word => word.slice(findAlphanumeric(word), findFinalMark(word));

function classifyStem(stem, before, after) {
    const key = stem.toLowerCase();

    if (CONNECTIVES.has(key) && stem !== 'V') {
        return ABBREVIATION.leading;
    }

    if ((TITLES.has(key) && (stem !== key || /^(?:mrs?|dr)$/.test(key))) || (BEFORE_A_NUMBER.has(key) && NUMBER.test(after))) {
        return ABBREVIATION.leading;
    }

    // `said I.` is the pronoun; in `Albert I. Jones` and `by I. M. Pei` it is an initial.
    if (key === 'i' && before !== '' && firstKind(before) !== KIND.upper && !INITIAL.test(stemOf(after))) {
        return ABBREVIATION.none;
    }

    const isUnit = AFTER_A_NUMBER.has(stem) && kindAt(before, 0) === KIND.digit && firstKind(after) === KIND.lower;
    const isOrdinal = SMALL_NUMBER.test(stem)
        && (BEFORE_AN_ORDINAL.has(before.toLowerCase()) || AFTER_AN_ORDINAL.has(after.toLowerCase().replace(/[.,]$/, '')));

    return ABBREVIATIONS.has(key) || isUnit || isOrdinal || INITIAL.test(stem) || DOTTED.test(stem) || CLOCK_TIME.test(stem)
        ? ABBREVIATION.ambiguous
        : ABBREVIATION.none;
}

/** Whether the dot of `word` marks an abbreviation, an initial or an ordinal, given its neighbours ('' for none). */
export function classifyDot(word, before, after) {
    const stem = stemOf(word);

    // Nearly every dot follows a plain word.
    if (stem.length > LONGEST || (PLAIN_WORD.test(stem) && !LISTED.has(stem)) || LOOK_ALIKE.test(word)) {
        return ABBREVIATION.none;
    }

    const lastPart = stem.replace(BEFORE_LAST_PART, '');

    // The last part decides in `ex-Gov.` and `anti-U.S.`, but a single letter there is no initial: `km/h.`
    return classifyStem(stem, before, after)
        || (lastPart !== stem && lastPart.length > 1 ? classifyStem(lastPart, before, after) : ABBREVIATION.none);
}
