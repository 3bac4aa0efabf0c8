/**
 * Keeps background work out of a word's way. While text plays, one waiter goes just after each word is
 * drawn, when the next is furthest off. Otherwise a turn is only a breath for the interface.
 */
export function createTurns(clock) {
    const waiting = [];
    let rationed = false;

    const give = resolve => clock.setTimeout(resolve, 0);

    return {
        take: () => new Promise(resolve => (rationed ? waiting.push(resolve) : give(resolve))),

        giveOne() {
            if (waiting.length > 0) {
                give(waiting.shift());
            }
        },

        ration(isOn) {
            rationed = isOn;
            if (!isOn) {
                waiting.splice(0).forEach(give);
            }
        }
    };
}
