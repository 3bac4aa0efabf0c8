import { ABBREVIATION, stemOf } from './abbreviations.js';
import { firstKind, KIND, kindAt } from './characters.js';
import { finalMark, findFinalMark, MARK } from './marks.js';
import { GAP } from './passage.js';
import { OPENING_WORDS, SPEECH_VERBS } from './vocabulary.js';

const LOOK_AHEAD = 4;
const LONGEST_UNKNOWN_ABBREVIATION = 3;
const QUOTE = /["'”’“‘»«›‹」』]/;
const BRACKET_OR_DASH = /[)\]）–—―-]/;
const EDITORIAL_MARK = /[([][.…?!]{1,4}[)\]]/;
const LIST_NUMBER = /^[^\p{L}\d]{0,2}(?:\d{1,3}(?:\.\d{1,3}){0,4}|[IVX]{1,6}|[ivx]{1,6}|[A-Za-z])\.\)?$/u;
const JAPANESE_QUOTATIVE = /^(?:と|って)/;
const PLAIN_WORD = /^[^\p{L}]{0,3}(\p{L}{1,13})(?:['’]\p{L}{1,2})?[,:;!?]?$/u;
const PRONOUN = /^(?:He|She|They|We|You|It|Then|And|But|So)$/;
const LETTERS = /^[a-z]*/;

// Passes over dashes and opening quotes that stand alone.
function findNextWord({ word, gaps }, from) {
    let index = from;

    while (index < from + LOOK_AHEAD && gaps[index + 1] < GAP.paragraph && firstKind(word(index)) === 0) {
        index++;
    }

    return index;
}

const isOpeningWord = word => OPENING_WORDS.has(PLAIN_WORD.exec(word)?.[1].toLowerCase());

// `Alice asked`, `Mr. Pike cried`, `I said`: a name of a few words, then a verb of speech.
function namesTheSpeaker({ word, gaps }, from) {
    if (kindAt(word(from), 0) !== KIND.upper || PRONOUN.test(word(from))) {
        return false;
    }

    for (let index = from + 1; index <= from + 3 && gaps[index] < GAP.paragraph; index++) {
        if (kindAt(word(index), 0) !== KIND.upper) {
            const introducesMore = finalMark(word(index)) === MARK.none && /^(?:nothing|no|that)\b/.test(word(index + 1));

            return finalMark(word(index - 1)) === MARK.none && SPEECH_VERBS.has(LETTERS.exec(word(index))[0]) && !introducesMore;
        }
    }

    return false;
}

function endsBeforeLowerCase({ word }, { start, at, mark, abbreviation }, closers) {
    if (abbreviation !== ABBREVIATION.none || mark === MARK.ellipsis || QUOTE.test(closers) || BRACKET_OR_DASH.test(closers)) {
        return false;
    }

    // Someone who began this sentence without a capital begins the next one so too.
    if (firstKind(word(start)) === KIND.lower) {
        return true;
    }

    return mark === MARK.dot && stemOf(word(at)).length > LONGEST_UNKNOWN_ABBREVIATION;
}

/**
 * Whether a sentence ends before the word `next` of a passage. The sentence began at `start`, and the word `at` ends
 * in `mark`, with only closing punctuation from there to `next`.
 */
export function endsSentence(passage, candidate, next) {
    const { word, gaps } = passage;
    const { start, at, mark, abbreviation } = candidate;
    const last = word(at);
    const markOffset = findFinalMark(last);
    const closers = last.slice(markOffset + 1) + (next > at + 1 ? word(next - 1) : '');
    const isQuoted = closers !== '' && QUOTE.test(closers);
    const following = findNextWord(passage, next);
    const kind = firstKind(word(following));

    if (gaps[next] === GAP.none && closers !== '' && JAPANESE_QUOTATIVE.test(word(next))) {
        return false;
    }

    if (mark === MARK.fullStop) {
        return true;
    }

    if (kind === 0 || (at === start && LIST_NUMBER.test(last)) || (!isQuoted && closers !== '' && EDITORIAL_MARK.test(last))) {
        return false;
    }

    if (kind === KIND.lower) {
        return endsBeforeLowerCase(passage, candidate, closers);
    }

    if (abbreviation === ABBREVIATION.leading) {
        return isQuoted;
    }

    if (abbreviation === ABBREVIATION.ambiguous) {
        return kind === KIND.upper && (isQuoted || isOpeningWord(word(following)) || /^(?:etc|&c)\.$/.test(last));
    }

    return !(isQuoted && mark !== MARK.dot && namesTheSpeaker(passage, following));
}
