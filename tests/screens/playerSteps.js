import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { pass, renderApp } from '../support/renderApp';
import { press, readTo } from './steps';

const word = () => screen.getByTestId('player-word', { includeHiddenElements: true });

export const shownWord = () => word().props.children;
export const shownIndex = () => word().props.dataSet.index;

/** Opens the counting novel in the Player at the word `at`, at 300 wpm with pauses off. */
export async function openPlayer({ device = 'phone', at = 0, settings, ...options } = {}) {
    const app = await renderApp({
        device,
        settings: { wpm: 300, punctuationPause: false, ...settings },
        prepare: library => readTo(library, 'novel', at),
        ...options
    });

    await press(/^The Long Tide/);
    if (device === 'phone') {
        await press('Read');
    }

    return app;
}

/** One touch on the reading area, through the given x positions, held at the last for `heldMs`. */
export async function touchStage(xs, heldMs = 0) {
    const { onBegin, onUpdate, onFinalize } = getByGestureTestId('player-stage').handlers;
    const [first, ...rest] = xs.map(x => ({ x, y: 96 }));

    act(() => onBegin(first));
    rest.forEach(point => act(() => onUpdate(point)));
    await pass(heldMs);
    act(() => onFinalize({ ...rest.at(-1) ?? first, state: State.END }));
    await pass();
}

export const tapStage = () => touchStage([96]);
