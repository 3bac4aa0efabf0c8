const BULLET = /^[•‣⁃◦▪●]/;
const MARKER = /^(\d{1,2}|[a-z])(\.\)|[.)])$/;

export const isBullet = word => BULLET.test(word);

/** The marker that would follow `word` in a list (`2.` after `1.`, `c)` after `b)`), or null if it is no marker. */
export function nextListMarker(word) {
    const [, label, punctuation] = MARKER.exec(word) ?? [];

    if (!label) {
        return null;
    }

    return (label >= 'a' ? String.fromCharCode(label.charCodeAt(0) + 1) : Number(label) + 1) + punctuation;
}
