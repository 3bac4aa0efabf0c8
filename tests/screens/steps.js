import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { placeIn } from '../../includes/library/positions';
import { pass } from '../support/renderApp';

export const button = name => screen.getByRole('button', { name });

export async function press(name, role = 'button') {
    fireEvent.press(screen.getByRole(role, { name }));
    await pass(500);
}

export async function pressBackKey() {
    act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    await pass(500);
}

/** What a screen reader hears of each title in a Library, from the top. */
export const listed = () => screen.queryAllByRole('button', { name: /, \d+%$/ }).map(row => row.props.accessibilityLabel);

export const importsIn = library => Object.values(library.store.getState().documents).filter(({ origin }) => origin !== 'bundled');

export const settingsOf = library => library.store.getState().settings;

export async function readTo(library, id, wordIndex) {
    library.savePosition(id, placeIn(await library.openBody(id), wordIndex, false));
}
