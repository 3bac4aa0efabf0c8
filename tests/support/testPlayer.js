import { createPlayer } from '../../includes/player/player.js';
import { createTurns } from '../../includes/player/turns.js';
import { openBody } from '../../includes/text/body.js';
import { prepareBody } from '../../includes/text/prepareBody.js';
import { createFakeClock } from './fakeClock.js';
import { createSpeechStandIn } from './speechStandIn.js';
import { countingText } from './testCatalog.js';

/** A body from one text, or from an array of chapter texts. */
export function bodyOf(text) {
    return openBody(prepareBody([text].flat().map((each, at) => ({ title: `Part ${at + 1}`, text: each })), { language: 'en' }).stored);
}

/** 1,200 words in sentences of ten, with chapters at 0, 400 and 900. */
export const COUNTING = [countingText(0, 400), countingText(400, 900), countingText(900, 1200)];

/** A player on a fake clock at 300 wpm with pauses off. `shown` lists each change of word with its time. */
export function testPlayer({ text = COUNTING, position, engine, frameMs, ...settings } = {}) {
    const clock = createFakeClock({ frameMs });
    const speech = createSpeechStandIn(clock, engine);
    const turns = createTurns(clock);
    const saves = [];
    const shown = [];
    const player = createPlayer({
        body: bodyOf(text),
        clock,
        speech,
        turns,
        position: typeof position === 'number' ? { wordIndex: position } : position,
        settings: { wpm: 300, punctuationPause: false, ...settings },
        onSave: place => saves.push(place)
    });
    const state = player.store.getState;

    player.store.subscribe(({ wordIndex }, before) => wordIndex !== before.wordIndex && shown.push({ index: wordIndex, at: clock.now() }));

    return { player, clock, speech, turns, saves, shown, state, index: () => state().wordIndex, status: () => state().status };
}

/** How long each word in `shown` stayed, for a run that began at time 0. */
export const durations = shown => shown.map(({ at }, step) => at - (shown[step - 1]?.at ?? 0));
