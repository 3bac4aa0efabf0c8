import { findAlphanumeric, isAlphanumeric, KIND, kindAt } from './characters.js';
import { MARK, markOfCharacter } from './marks.js';
import { characterEnd, runEnd } from './runs.js';

// Every repeat in these patterns is bounded, so no token can make them slow.
const MAY_HOLD_A_LINK = /[/@]|www\./i;
const LINK_START = /[a-z]{2,10}:\/\/|www\.|[\w.+-]{1,64}(?:@\w|\.[a-z]{2,6}\/)/iy;
const LINK_DELIMITER = /[/=#_]/;
const WIDE_PUNCTUATION = /[、。〈-】！（），：；？｡､]/;
const NUMBER_SEPARATOR = /^[，：]$/;
const DASH = /[–—―⸺⸻]|--/;
const OPENER = /[\p{Ps}\p{Sc}“‘«‹¿¡#@]/u;
const OPENER_OR_CLOSER = /["'_*]/;
const NUMBER_BEFORE = /\d[a-z%°]{0,2}$/i;
const NUMBER_AFTER = /^\p{Sc}?\p{Nd}/u;
const POSSESSIVE = /^['’]s(?![a-z])/;

// A link runs to the end of the token, or to where the Chinese or Japanese text around it resumes.
function linkEnd(token, start) {
    let end = start;

    for (; end < token.length && !WIDE_PUNCTUATION.test(token[end]); end++) {
        const resumes = kindAt(token, end) === KIND.ideograph && token.charCodeAt(end - 1) < 0x80 && !LINK_DELIMITER.test(token[end - 1]);

        if (resumes) {
            break;
        }
    }

    return end;
}

function lettersEnd(token, start) {
    let end = start;
    let kind;

    do {
        kind = kindAt(token, ++end);
    } while (kind === KIND.attached || (isAlphanumeric(kind) && kind !== KIND.ideograph));

    return end;
}

// A part is what is never cut: a link, a run of Chinese or Japanese, or a stretch of other letters and digits.
function readPart(token, start, mayHoldLink) {
    if (kindAt(token, start) === KIND.ideograph) {
        const end = runEnd(token, start);

        return { start, end, isRun: true, isLone: end === characterEnd(token, start) };
    }

    LINK_START.lastIndex = start;

    return { start, end: (mayHoldLink && LINK_START.test(token) ? linkEnd : lettersEnd)(token, start), isRun: false, isLone: false };
}

// Opening punctuation goes with the word after the break, and the rest stays with the word before it.
function cutBetween(token, left, right) {
    const opens = offset => OPENER.test(token[offset])
        || (OPENER_OR_CLOSER.test(token[offset]) && markOfCharacter(token[offset - 1]) < MARK.dot);
    let cut = right.start;

    while (cut > left.end && opens(cut - 1)) {
        cut--;
    }

    return cut;
}

function isRange(token, left, right) {
    const endsInNumber = kindAt(token, left.end - 1) === KIND.digit
        || NUMBER_BEFORE.test(token.slice(Math.max(left.start, left.end - 3), left.end));

    return endsInNumber && right.start - left.end <= 4 && NUMBER_AFTER.test(token.slice(cutBetween(token, left, right), right.start + 1));
}

function breaksBetween(token, left, right, isFirstInWord) {
    const between = token.slice(left.end, right.start);

    if (left.isRun || right.isRun) {
        // A single character stays with the number or foreign word that it touches: 第3章, 2024年.
        return between !== '' || !(right.isLone || (left.isLone && isFirstInWord));
    }

    if (DASH.test(between)) {
        return !isRange(token, left, right) && !POSSESSIVE.test(token.slice(right.start - 1, right.start + 2));
    }

    return WIDE_PUNCTUATION.test(between) && !(NUMBER_SEPARATOR.test(between) && isRange(token, left, right));
}

/** Yields the words of a token without whitespace: it is cut after joining dashes and within Chinese and Japanese. */
export function* splitToken(token) {
    const mayHoldLink = MAY_HOLD_A_LINK.test(token);
    let wordStart = 0;
    let left = null;
    let isFirstInWord = true;

    for (let start = findAlphanumeric(token); start < token.length; start = findAlphanumeric(token, left.end)) {
        const right = readPart(token, start, mayHoldLink);

        if (left) {
            isFirstInWord = breaksBetween(token, left, right, isFirstInWord);

            if (isFirstInWord) {
                const cut = cutBetween(token, left, right);

                yield token.slice(wordStart, cut);
                wordStart = cut;
            }
        }

        left = right;
    }

    yield token.slice(wordStart);
}
