// What belongs to the character before it: marks, joiners, skin tones and the second half of a surrogate pair.
const CLINGS = /^[\p{M}\u200d\u{1f3fb}-\u{1f3ff}\udc00-\udfff]/u;
const LONGEST_CLUSTER = 12;

function boundary(word, at) {
    let end = at;

    while (end > 0 && end < at + LONGEST_CLUSTER && (CLINGS.test(word.slice(end, end + 2)) || word[end - 1] === '\u200d')) {
        end++;
    }

    return /[\udc00-\udfff]/.test(word[end] ?? '') ? end + 1 : end;
}

/** One of the parts of about `length` characters that a huge token is shown in, or '' past the last. */
export const partOf = (word, part, length) => word.slice(boundary(word, part * length), boundary(word, (part + 1) * length));

export function countParts(word, length) {
    const count = Math.ceil(word.length / length);

    return partOf(word, count - 1, length) === '' ? count - 1 : count;
}
