import { cutPiece } from './pieces.js';

// Enough that the receiver has its next piece whenever a turn comes; few enough that a position behind them is not late.
const PIECES_IN_FLIGHT = 4;

/** Sends one text, a piece a turn, from wherever the receiver says it has got to. */
export function createOutgoingText({ id, readText, takeTurn, sendPiece, onUnreadable }) {
    let stored = null;
    let next = 0;
    let received = null;
    let unanswered = [];
    let isAsking = false;
    let isFeeding = false;
    let isCancelled = false;

    // The first piece goes alone: its answer may be that most of the text is there already.
    function hasRoom() {
        return !isCancelled && !isAsking && next < stored.length && unanswered.length < (received === null ? 1 : PIECES_IN_FLIGHT);
    }

    async function feed() {
        if (isFeeding) {
            return;
        }
        isFeeding = true;

        try {
            if (stored === null) {
                await takeTurn();
                stored = await readText(id);
            }

            while (hasRoom()) {
                await takeTurn();

                if (hasRoom()) {
                    const piece = cutPiece(id, stored, next);

                    next += piece.text.length;
                    unanswered.push(next);
                    sendPiece(piece);
                }
            }
        } catch {
            if (!isCancelled) {
                onUnreadable();
            }
        }
        isFeeding = false;
    }

    return {
        start: feed,

        /** Stops until the next answer, and then goes back to the offset that it names. */
        ask() {
            isAsking = true;
        },

        /** Takes the offset that the receiver needs next, and says whether that is progress. */
        answer(needs) {
            const isProgress = needs > (received ?? 0);

            if (isAsking || needs > next) {
                next = needs;
                unanswered = [];
            }
            received = isAsking || isProgress ? needs : received ?? 0;
            unanswered = unanswered.filter(end => end > needs);
            isAsking = false;
            feed();

            return isProgress;
        },

        cancel() {
            isCancelled = true;
        }
    };
}
