import { createStore } from 'zustand/vanilla';

import { createLoading } from './loading.js';
import { createRepeater } from './repeater.js';
import { clamp, DEFAULT_WPM } from './speed.js';
import { chapterTarget, forwardTarget, rewindTarget } from './steering.js';
import { createStream } from './stream.js';
import { createTurns } from './turns.js';

const LANDING_MS = 600;
const SAVE_EVERY_WORDS = 20;
const LONG_SEEK_WORDS = 50;
// Reading this far from where a long jump landed makes it the reader's place; this much further drops the way back.
const SETTLED_WORDS = 20;
const FORGET_RETURN_WORDS = 500;

const DEFAULTS = { wpm: DEFAULT_WPM, mode: 'drip', punctuationPause: true, easeIn: false, voice: null };
const forgetWayBack = () => ({ returnTo: null });
const at = wordIndex => ({ wordIndex, progressIndex: wordIndex, part: 0 });

/**
 * The word-stream player: what each control does, and when the position is saved. docs/player.md has the rules.
 *
 * In its store, `progressIndex` is `wordIndex` about once a second, `cut` counts jumps, `jump` names the
 * last one, and `returnTo` is the word that "Back to where I was" leads to.
 */
export function createPlayer({ body, clock, speech, turns = createTurns(clock), position = {}, settings = {}, onSave = () => {} }) {
    const lastWord = body.wordCount - 1;
    const store = createStore(() => ({
        ...DEFAULTS,
        ...settings,
        ...at(position.finished ? lastWord : clamp(position.wordIndex ?? 0, 0, lastWord)),
        status: position.finished ? 'ended' : 'idle',
        speaking: Boolean(settings.voice),
        speechNote: null,
        lineWpm: 0,
        cut: 0,
        jump: null,
        returnTo: null,
        isDamaged: false
    }));
    const { getState: state, setState: set } = store;
    const place = () => ({ wordIndex: state().wordIndex, finished: state().status === 'ended' });
    const holds = new Set();
    const repeater = createRepeater(clock);
    const loading = createLoading({
        body,
        hold,
        release,
        onDamage() {
            interrupt();
            set({ isDamaged: true });
        }
    });
    let saved = place();
    let landingMs = 0;
    let wordsSinceLongJump = 0;

    const stream = createStream({
        body,
        clock,
        speech,
        turns,
        store,
        onWord(passed) {
            wordsSinceLongJump += passed;
            if (wordsSinceLongJump >= FORGET_RETURN_WORDS && state().returnTo !== null) {
                set({ returnTo: null });
            }
            loading.keepUpWith(state().wordIndex);
        },
        onRest() {
            loading.readAhead(state().wordIndex);

            return state().wordIndex - saved.wordIndex >= SAVE_EVERY_WORDS && save();
        },
        onFinish: () => halt({ ...at(lastWord), status: 'ended' }),
        onSpeechFailure: () => halt({ status: 'paused', speechNote: 'failed' })
    });

    function save() {
        const now = place();
        const hasMoved = saved.isReplaced || now.wordIndex !== saved.wordIndex || now.finished !== saved.finished;

        if (hasMoved) {
            saved = now;
            onSave(now);
        }

        return hasMoved;
    }

    /** After any change: saves a position that has settled, and lets the stream run if nothing holds it. */
    function carryOn() {
        if (holds.size > 0 || stream.isRunning()) {
            return;
        }

        const landing = landingMs;

        landingMs = 0;
        save();
        if (state().status === 'playing') {
            stream.start(landing);
        }
    }

    function halt(patch) {
        stream.stop();
        set({ progressIndex: state().wordIndex, ...patch });
        save();
    }

    /** `targetOf` gets the current word and gives the one to go to, or null. `changesOf` gives more state to set on landing. */
    function jumpTo(targetOf, jump, changesOf) {
        loading.move(() => targetOf(state().wordIndex), index => {
            const { cut, status } = state();

            stream.stop();
            landingMs = LANDING_MS;
            set({ ...at(index), jump, cut: cut + 1, status: status === 'ended' ? 'paused' : status, ...changesOf?.(index) });
            carryOn();
        });
    }

    /** Called for a long jump: the state that offers the way back from it. */
    function wayBackFrom(index) {
        const { returnTo, wordIndex } = state();
        const origin = returnTo !== null && wordsSinceLongJump < SETTLED_WORDS ? returnTo : wordIndex;

        wordsSinceLongJump = 0;

        return { returnTo: origin === index ? null : origin };
    }

    const wayBackIfFar = index => Math.abs(index - state().wordIndex) >= LONG_SEEK_WORDS && wayBackFrom(index);

    function play() {
        if (state().status === 'idle' || state().status === 'paused') {
            stream.easeInAgain();
            set({ status: 'playing', speechNote: null });
            carryOn();
        }
    }

    const pause = () => state().status === 'playing' && halt({ status: 'paused' });

    const skips = {
        rewind: () => jumpTo(index => rewindTarget(body, index), 'rewind'),
        forward: () => jumpTo(index => (state().status === 'ended' ? null : forwardTarget(body, index)), 'forward')
    };

    function hold(reason) {
        holds.add(reason);
        stream.stop();
    }

    function release(reason) {
        if (holds.delete(reason)) {
            carryOn();
        }
    }

    /** Takes up a position from the other device, unless the reader is in the middle of reading here. */
    function follow({ wordIndex, finished }) {
        if (state().status === 'playing') {
            saved = { ...saved, isReplaced: true };

            return;
        }

        jumpTo(() => wordIndex, null, () => {
            saved = { wordIndex, finished };

            return { ...wayBackIfFar(wordIndex), ...(finished && { status: 'ended' }) };
        });
    }

    /** For a call, a dark screen or leaving: no finger is coming off the glass to end a held control. */
    function interrupt() {
        repeater.stop();
        holds.delete('skip');
        pause();
        save();
    }

    return {
        store,
        body,
        play,
        pause,
        interrupt,
        /** The stream stands still, without pausing, while any reason holds it. */
        hold,
        release,
        ...skips,
        toggle: () => (state().status === 'playing' ? pause() : play()),
        lineReached: stream.lineReached,
        showsInParts: stream.showsInParts,

        restart() {
            hold('restart');
            stream.easeInAgain();
            // Playing from now, so that an interruption while the first words load still pauses it.
            set({ status: 'playing', speechNote: null });
            jumpTo(() => 0, null, forgetWayBack);
            release('restart');
        },

        /** Holding a control: `direction` is 'rewind' or 'forward'. */
        startSkipping(direction) {
            hold('skip');
            repeater.start(skips[direction]);
        },
        postponeRepeat: repeater.postpone,
        stopSkipping() {
            repeater.stop();
            release('skip');
        },

        seek(wordIndex) {
            const index = clamp(Math.round(wordIndex), 0, lastWord);

            jumpTo(() => (state().status === 'ended' && index === lastWord ? null : index), null, wayBackIfFar);
        },

        /** `step` is -1 or 1. */
        skipChapter: step => jumpTo(index => chapterTarget(body, index, step), 'chapter', wayBackFrom),
        goBack: () => jumpTo(() => state().returnTo, 'return', forgetWayBack),
        follow,

        /** Takes any of `wpm`, `mode`, `punctuationPause`, `easeIn` and `voice` (null for silent reading). */
        configure(patch) {
            const before = state();
            const { mode, voice } = { ...before, ...patch };
            const changesVoice = voice?.identifier !== before.voice?.identifier;

            if (changesVoice || (mode !== before.mode && !voice)) {
                stream.stop();
                // The eye needs a moment to find the word in the other layout.
                landingMs = mode !== before.mode && before.status === 'playing' ? LANDING_MS : landingMs;
            }

            set({ ...patch, speaking: Boolean(voice), ...(changesVoice && { speechNote: null }) });
            stream.retune();
            carryOn();
        }
    };
}
