export const STAND_IN_VOICES = [
    { identifier: 'robin', name: 'Robin', language: 'en-US' },
    { identifier: 'ash', name: 'Ash', language: 'en-GB' },
    { identifier: 'lucia', name: 'Lucía', language: 'es-ES' }
];

/** Each way that the stand-in can behave. */
export const BEHAVIOURS = {
    normal: {},
    'no boundaries': { boundaries: () => [] },
    fails: { fails: true },
    'starts late': { startMs: 10000 },
    'never starts': { startMs: Infinity },
    'never finishes': { finishes: false },
    'calls back after stop': { ignoresStop: true }
};

const eachWord = text => [...text.matchAll(/\S+/g)].map(match => match.index);

/**
 * A speech engine on a fake clock, in the shape of includes/device/speech.js. It sends a boundary for each
 * word every `wordMs`; `boundaries(text)` gives other offsets. Like a real engine it queues, so speaking
 * twice without a stop shows up in `sounding()`.
 */
export function createSpeechStandIn(clock, { wordMs = 300, startMs = 0, boundaries = eachWord, fails, finishes = true, ignoresStop } = {}) {
    const sounding = new Set();
    const spoken = [];
    const timers = new Set();

    function after(ms, action) {
        const timer = clock.setTimeout(() => {
            timers.delete(timer);
            action();
        }, ms);

        timers.add(timer);
    }

    return {
        spoken,
        sounding: () => sounding.size,
        ownTimers: () => timers.size,

        speak(text, { voice, rate, onStart, onBoundary, onDone, onError }) {
            const utterance = { text, voice, rate };
            const offsets = boundaries(text);
            const end = callback => () => {
                sounding.delete(utterance);
                callback();
            };

            spoken.push(utterance);
            sounding.add(utterance);
            if (fails) {
                after(startMs, end(onError));

                return;
            }

            after(startMs, onStart);
            offsets.forEach((offset, at) => after(startMs + at * wordMs, () => onBoundary(offset)));
            if (finishes) {
                after(startMs + Math.max(offsets.length, eachWord(text).length) * wordMs, end(onDone));
            }
        },

        stop() {
            sounding.clear();
            if (!ignoresStop) {
                timers.forEach(clock.clearTimeout);
                timers.clear();
            }
        }
    };
}
