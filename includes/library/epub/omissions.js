const UNSEEN = new Set('title script style template svg audio video iframe annotation annotation-xml case'.split(' '));
const READINGS = new Set(['rt', 'rp', 'rtc']);
const HIDING_STYLE = /display\s*:\s*none/i;

const NOTE_ROLE = /(?:^|[\s:])(?:(?:doc-)?(?:noteref|backlink)|referrer|fnanchor|fnref|(?:foot|end)note[-_]?(?:ref|back|anchor|link))/i;
const NUMBER_ROLE = /(?:^|[\s:-])(?:(?:page|line)[-_]?(?:num|number|no)|lnum)(?:\s|$)/i;
const PAGE_BREAK = /page-?break/i;

export const LONGEST_MARKER = 32;

const MARKER = /^[^\p{L}]*(?:(?:note|fn|p[aá]ge?|pg|p|s|seite|line)\.?\s*)?(?:\d+[a-z]?|(?=[ivxlc])c*(?:xc|xl|l?x*)(?:ix|iv|v?i*)|\p{L})?[^\p{L}]*$/iu;
const NOTE_SIGN = /^(?:[[〔［【](?:\d{1,4}|[a-z]|[*†‡§]+)[\]〕］】]|[*†‡]+|[↩↑]\uFE0E?|[¹²³⁰⁴-⁹]+)$/i;
const RAISED_NOTE = /^(?:\(?(?:\d{1,4}|[a-z]|[ivx]+)\)?|[§¶\d\s,[\]()–-]+)$/i;
const NOTE_NUMBER = /^\d{1,4}$/;
const CLAUSE_END = /[.,;:!?…”’"»。，]/;
const WORD_END = /[\p{Ll})]/u;

/** Which kind of text to leave out an element may hold, or null. `isMarker` decides the doubtful kinds by their text. */
export function kindOf(name, attributes) {
    const isWholePage = name === 'body' || name === 'html';

    if (UNSEEN.has(name) || (!isWholePage && (attributes.hidden !== undefined || HIDING_STYLE.test(attributes.style ?? '')))) {
        return 'unseen';
    }

    if (READINGS.has(name)) {
        return 'reading';
    }

    const meaning = `${name} ${attributes['epub:type'] ?? ''} ${attributes.role ?? ''}`;
    const roles = `${meaning} ${attributes.class ?? ''}`;

    // As the class of a block, "pagebreak" only starts a new page, often at a heading such as "IV".
    if (NUMBER_ROLE.test(roles) || PAGE_BREAK.test(name === 'span' || name === 'a' ? roles : meaning)) {
        return 'pageNumber';
    }

    if (NOTE_ROLE.test(roles)) {
        return 'noteMarker';
    }

    if (name === 'a' && attributes.href?.includes('#') && !attributes.href.includes('://')) {
        return 'link';
    }

    return name === 'sup' ? 'raised' : null;
}

/**
 * Whether a short `text` in an element of this kind is a marker, and no part of the prose. `before` is the character that it
 * touches on the left, or ''. `raisedLink` says that the text is both a link and a superscript.
 */
export function isMarker(kind, text, { before, raisedLink }) {
    if (kind === 'pageNumber' || kind === 'noteMarker') {
        return MARKER.test(text);
    }

    if (NOTE_SIGN.test(text) || (raisedLink && RAISED_NOTE.test(text))) {
        return true;
    }

    // A raised number after a letter, with no link, may be a power: km².
    return NOTE_NUMBER.test(text) && (CLAUSE_END.test(before) || (kind === 'link' && WORD_END.test(before)));
}
