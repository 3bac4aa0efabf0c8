const END = 0x06054B50;
const ZIP64_LOCATOR = 0x07064B50;
const ZIP64_END = 0x06064B50;
const PLAIN_ZIP64_END_SIZE = 44;

/**
 * Whether a zip64 archive's end record has extra data. EPUB has no use for it, and jszip cannot read it: its loop over that data
 * ends in an error or never. This finds the record the way jszip does, and throws where the records are cut short.
 */
export function hasExtendedZip64Record(bytes) {
    const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
    const isAt = (signature, at) => at >= 0 && at + 4 <= bytes.length && view.getInt32(at, true) === signature;

    function findLast(signature) {
        let at = bytes.length;

        do {
            at = at > 0 ? bytes.lastIndexOf(signature & 0xFF, at - 1) : -1;
        } while (at >= 0 && !isAt(signature, at));

        if (at < 0) {
            throw new Error('a record at the end of the zip is missing');
        }

        return at;
    }

    const end = findLast(END);

    if (![4, 6, 8, 10].some(field => view.getInt16(end + field) === -1) && ![12, 16].some(field => view.getInt32(end + field) === -1)) {
        return false;
    }

    const located = view.getInt32(findLast(ZIP64_LOCATOR) + 8, true);
    const record = isAt(ZIP64_END, located) ? located : findLast(ZIP64_END);

    return view.getInt32(record + 4, true) > PLAIN_ZIP64_END_SIZE;
}
