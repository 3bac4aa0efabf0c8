import { GAP } from './textFlow.js';

// Each mend gets the next text after something was taken out of the flow or set apart in it, and returns what to write.

const DROP_CAP_CLASS = /drop|dcap|initial|first-?letter|lettrine/i;
const INITIAL = /^[“‘"'«„¿¡]?\p{Lu}$/u;
const LOWER_CASE_START = /^\p{Ll}/u;
const CAPITALS_START = /^\p{Lu}(?!\p{Ll})/u;
const CLOSING_PUNCTUATION = /^[.,;:!?)\]]/;

export const isDropCap = attributes => DROP_CAP_CLASS.test(attributes.class ?? '');
export const isInitial = text => INITIAL.test(text);

/** After a marker, "word [1]." must not leave "word ." or "word []." behind. */
export const mendMarker = flow => text => {
    if (flow.gap() === GAP.none && flow.lastCharacter() === '[' && text.startsWith(']')) {
        flow.dropLastCharacter();

        return text.slice(1);
    }

    if (flow.gap() < GAP.line && CLOSING_PUNCTUATION.test(text)) {
        flow.closeGap();
    }

    return text;
};

/**
 * A floated drop cap looks joined to its word even with a space or a block between them. The letter may be a word by itself,
 * though, so this joins only in English, where those are known.
 */
export const mendDropCap = (flow, language) => text => {
    const rest = text.trimStart();

    if (/^en\b/i.test(language ?? '') && /[^AIO]/.test(flow.lastCharacter()) && LOWER_CASE_START.test(rest)) {
        flow.closeGap();

        return rest;
    }

    return text;
};

/** A drop cap that is a picture has its letter in `alt`. Some books also keep the letter in the text. */
export const mendPictureInitial = (flow, language, initial) => (text, touches) => {
    const rest = text.trimStart();

    if (!LOWER_CASE_START.test(rest) && !(touches && CAPITALS_START.test(rest) && !initial.endsWith(rest[0]))) {
        return text;
    }
    flow.write(initial);

    return touches ? text : mendDropCap(flow, language)(` ${rest}`);
};
