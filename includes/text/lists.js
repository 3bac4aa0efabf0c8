export const BULLETS = '•‣⁃◦▪●';

const LONGEST_MARKER = 4;
const MARKER = /^(\d{1,2}|[a-z])(\.\)|[.)])$/;

/** The marker that would follow `word` in a list (`2.` after `1.`, `c)` after `b)`), or null if it is no marker. */
export function nextListMarker(word) {
    const match = word.length <= LONGEST_MARKER && MARKER.exec(word);

    if (!match) {
        return null;
    }

    const [, label, punctuation] = match;

    return (label >= 'a' ? String.fromCharCode(label.charCodeAt(0) + 1) : Number(label) + 1) + punctuation;
}
