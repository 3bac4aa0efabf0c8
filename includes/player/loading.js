// One step of the stream can cross a whole sentence, of up to 150 words.
const LONGEST_STEP = 200;
const READ_AHEAD_WORDS = 500;

/**
 * Only the text round the reader is in memory. This reads ahead of the stream, and makes a move to anywhere
 * else wait for its words, with the stream held. No move is dropped, so the reader is always where the words are.
 */
export function createLoading({ body, hold, release, onDamage }) {
    const queued = [];
    let isWaiting = false;
    let isReadingAhead = false;

    async function waitFor(index, land) {
        isWaiting = true;
        hold('loading');

        const isLoaded = await body.cover(index).then(() => true, () => false);
        const next = queued.splice(0);

        isWaiting = false;
        if (isLoaded) {
            land(index);
            next.forEach(each => move(...each));
        } else {
            onDamage();
        }
        if (!isWaiting) {
            release('loading');
        }
    }

    /**
     * Calls `land(index)` once the words round `targetOf()` are there, which is nearly always at once. Moves take
     * turns, and each finds its target only when its turn comes. A null target is no move.
     */
    function move(targetOf, land) {
        if (isWaiting) {
            queued.push([targetOf, land]);

            return;
        }

        const index = targetOf();

        if (index !== null) {
            (body.covers(index) ? land : waitFor)(index, land);
        }
    }

    return {
        move,

        /** Holds the stream if reading ahead has failed or fallen behind. */
        keepUpWith: index => move(() => index + LONGEST_STEP, () => {}),

        readAhead(index) {
            if (!isReadingAhead && !isWaiting && !body.covers(index + READ_AHEAD_WORDS)) {
                isReadingAhead = true;
                body.cover(index).catch(() => {}).then(() => {
                    isReadingAhead = false;
                });
            }
        }
    };
}
