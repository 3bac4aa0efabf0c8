// One step of the stream can cross a whole sentence, of up to 150 words.
const LONGEST_STEP = 200;
const READ_AHEAD_WORDS = 500;

/**
 * Only the text round the reader is in memory. This reads ahead of the stream, and makes a move to anywhere
 * else wait for its words, with the stream held.
 */
export function createLoading({ body, hold, release, onDamage }) {
    const waiting = new Set();
    let isReadingAhead = false;

    /** Acts at once if the words round `index` are there, as they nearly always are. */
    function before(index, action) {
        if (waiting.size === 0 && body.covers(index)) {
            action();

            return;
        }

        const reason = {};

        waiting.add(reason);
        hold(reason);
        body.cover(index).then(() => action, () => onDamage).then(next => {
            if (waiting.delete(reason)) {
                next();
            }
            release(reason);
        });
    }

    return {
        before,
        cancel: () => waiting.clear(),

        /** Holds the stream if reading ahead has failed or fallen behind. */
        keepUpWith: index => before(index + LONGEST_STEP, () => {}),

        readAhead(index) {
            if (!isReadingAhead && waiting.size === 0 && !body.covers(index + READ_AHEAD_WORDS)) {
                isReadingAhead = true;
                body.cover(index).catch(() => {}).then(() => {
                    isReadingAhead = false;
                });
            }
        }
    };
}
