/**
 * Keeps background work out of a word's way. While text plays, one waiter goes just after each word is
 * drawn, when the next is furthest off. Otherwise a turn is only a breath for the interface.
 */
export function createTurns(clock) {
    const waiting = [];
    const breathing = new Set();
    let isRationed = false;
    let isHidden = false;

    function give(resolve) {
        breathing.add(resolve);
        clock.setTimeout(() => breathing.delete(resolve) && resolve(), 0);
    }

    return {
        take: () => (isHidden ? Promise.resolve() : new Promise(resolve => (isRationed ? waiting.push(resolve) : give(resolve)))),

        giveOne: () => waiting.shift()?.(),

        ration(isOn) {
            isRationed = isOn;
            if (!isOn) {
                waiting.splice(0).forEach(give);
            }
        },

        /** Android fires no timer for an app in the background, and sync must go on there, so nothing waits. */
        setHidden(isNowHidden) {
            isHidden = isNowHidden;
            if (isHidden) {
                [...breathing, ...waiting.splice(0)].forEach(resolve => resolve());
                breathing.clear();
            }
        }
    };
}
