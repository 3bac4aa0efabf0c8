import { useCallback } from 'react';
import { useStore } from 'zustand';

import { chapterLabel, formatDuration, formatPercent } from '../appearance/format';
import { t } from '../appearance/strings';
import { progressOf } from '../library/positions';
import { timeToEnd } from '../player/estimate';
import { snapWpm, spokenWpm, WPM_STEP } from '../player/speed';
import { useServices, useSetting, useVoices } from './useServices';

// Each hook here watches as little as it can, so that a word change renders the word and nothing else.

export const usePlayer = (player, selector) => useStore(player.store, selector);

export const useChapter = player => usePlayer(player, state => player.body.chapterAt(state.wordIndex));

export const useChapterLabel = (player, title) => chapterLabel(useChapter(player), player.body, { title });

/** Changes about once a second while playing. */
export function useProgress(player) {
    const { body } = player;
    const wordIndex = usePlayer(player, state => state.progressIndex);
    const finished = usePlayer(player, state => state.status === 'ended');
    const msLeft = usePlayer(player, state => timeToEnd(body, state.progressIndex, state));
    const fraction = progressOf(body, { wordIndex, finished });

    return {
        fraction,
        percent: formatPercent(fraction),
        timeLeft: finished ? t('player.finished') : t('player.timeLeft', { time: formatDuration(msLeft) })
    };
}

/** A function that moves the speed by whole steps, and returns it as it was and as it is. The Player's speed is also the default. */
export function useSpeedSteps() {
    const { library } = useServices();

    return useCallback(steps => {
        const from = library.store.getState().settings.wpm;
        const to = snapWpm(from + steps * WPM_STEP);

        library.updateSettings({ wpm: to });

        return { from, to };
    }, [library]);
}

export function useModeControl() {
    const { library } = useServices();
    const mode = useSetting('mode');
    const setMode = value => library.updateSettings({ mode: value });

    return { mode, setMode, toggleMode: () => setMode(mode === 'drip' ? 'scroll' : 'drip') };
}

/** The speech toggle. `note` belongs beside it; `alert` is what a reader needs to see even without it. */
export function useSpeechControl(player) {
    const { library } = useServices();
    const status = useVoices(state => state.status);
    const untested = useVoices(state => state.untested);
    const isOn = useSetting('ttsEnabled') && status !== 'missing';
    const trouble = usePlayer(player, state => state.speechNote ?? (state.speaking && spokenWpm(state.wpm) !== state.wpm ? 'atLimit' : null));
    const alert = isOn && (status === 'starting' ? status : trouble);
    const note = alert || (status === 'ready' ? isOn && untested && 'untested' : status);

    return {
        isOn,
        isDisabled: !isOn && status !== 'ready',
        toggle: () => library.updateSettings({ ttsEnabled: !isOn }),
        alert: alert ? t(`speech.${alert}`) : null,
        note: note ? t(`speech.${note}`) : null
    };
}
