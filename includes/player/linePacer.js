/**
 * Paces scroll mode. The line itself moves on the UI thread, at the `lineWpm` set here, and reports
 * each word that comes under the marker.
 */
export function createLinePacer(stream) {
    const { body, clock, state } = stream;
    let timer = null;

    const run = () => stream.set({ lineWpm: stream.currentWpm() });

    return {
        start(landingMs) {
            if (landingMs > 0) {
                timer = clock.setTimeout(run, landingMs);
            } else {
                run();
            }
        },

        stop() {
            clock.clearTimeout(timer);
            stream.set({ lineWpm: 0 });
        },

        /** `index` is the word count once the last word has passed. Reports can arrive after a stop or a jump. */
        lineReached(cut, index) {
            if (cut !== state().cut || state().lineWpm === 0) {
                return;
            }
            if (index >= body.wordCount) {
                stream.finish();
            } else if (index > state().wordIndex) {
                stream.reach(index);
                if (stream.isRunning()) {
                    run();
                    stream.rest();
                }
            }
        }
    };
}
