/** 32-bit FNV-1a over UTF-16 code units. It finds accidents, not forgery. */
export function checksum(text) {
    const { imul } = Math;
    let hash = 0x811c9dc5;

    for (let index = 0, { length } = text; index < length; index += 1) {
        hash = imul(hash ^ text.charCodeAt(index), 0x01000193);
    }

    return hash >>> 0;
}
