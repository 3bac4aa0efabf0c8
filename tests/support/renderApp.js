// Compiling these for the first time takes long, and here it does not count against a test's time limit.
import '@react-navigation/native-stack';
import '@shopify/flash-list';
import 'react-native-gesture-handler';
import 'react-native-paper';
import 'react-native-svg';
import { act, render, screen } from '@testing-library/react-native';
import { randomUUID } from 'expo-crypto';
import * as Speech from 'expo-speech';
import { Dimensions } from 'react-native';

import { clock } from '../../includes/device/clock';
import { host } from '../../includes/device/host';
import { createLibrary } from '../../includes/library/library';
import { createSync } from '../../includes/sync/sync';
import { createLinkPair } from './linkPair';
import { createMemoryStorage } from './memoryStorage';
import { works } from './testCatalog';

// What the adapters below reach: the device of the latest `renderApp`.
const mockDevice = {};

jest.mock('../../assets/library/catalog', () => require('./testCatalog'), { virtual: true });
jest.mock('../../includes/device/keyValue', () => ({
    get keyValue() {
        return mockDevice.storage.keyValue;
    }
}));
jest.mock('../../includes/device/files', () => ({
    get files() {
        return mockDevice.storage.files;
    },
    readAsset: jest.fn(async asset => asset)
}));
jest.mock('../../includes/device/link', () => ({ createWatchLink: () => mockDevice.link }));
jest.mock('../../includes/device/crown', () => ({
    onCrown(handler) {
        const { crownHandlers } = mockDevice;

        crownHandlers.add(handler);

        return () => crownHandlers.delete(handler);
    }
}));
jest.mock('../../includes/device/speechEngine', () => ({
    describeSpeechEngine: async () => ({ installed: mockDevice.voices.length > 0, engine: mockDevice.engine, label: 'Test Engine' }),
    describeVoices: async () => mockDevice.voices.map(({ identifier }) => ({ identifier, network: false }))
}));
jest.mock('../../includes/state/services', () => ({
    createServices() {
        mockDevice.services = jest.requireActual('../../includes/state/services').createServices();

        return mockDevice.services;
    }
}));
jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn(async () => {}), getAvailableVoicesAsync: async () => mockDevice.voices }));
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), useFonts: () => [true, null], isLoaded: () => true }));
jest.mock('expo-linking', () => ({ useLinkingURL: () => null }));
jest.mock('expo-constants', () => ({ expoConfig: { version: require('../../package.json').version, scheme: 'speedreader' } }));

const SIZES = { phone: [390, 844], watch: [192, 192], 'watch-square': [192, 192] };

export const VOICES = [
    { identifier: 'en-local', name: 'Robin', language: 'en-US' },
    { identifier: 'es-local', name: 'Lucía', language: 'es-ES' }
];

/** Lets `ms` pass on Jest's fake clock, with every promise and render that this sets off. */
export const pass = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Turns the crown one step at a time; positive is up. */
export async function turnCrown(steps) {
    const step = { steps: Math.sign(steps), pixels: Math.sign(steps) * 24 };

    for (let turned = 0; turned < Math.abs(steps); turned += 1) {
        await act(async () => [...mockDevice.crownHandlers].forEach(handler => handler(step)));
    }
}

async function libraryOn({ keyValue, files }) {
    const library = createLibrary({ keyValue, files, clock, newId: randomUUID, bundled: { works, readAsset: async text => text } });

    await library.load();

    return library;
}

function become(device) {
    const isWatch = device !== 'phone';
    const [width, height] = SIZES[device];

    // App.js and others look at the host once, as they load.
    if (mockDevice.App && host.isWatch !== isWatch) {
        throw new Error('A test file renders the phone or the watch. Use `startPeer` for the other device.');
    }
    Object.assign(host, { name: device, isWatch, isRound: device === 'watch' });
    Dimensions.set({ window: { width, height, scale: 2, fontScale: 1 } });
    mockDevice.App ??= require('../../App').default;
}

/**
 * Starts the real app on Jest's fake clock, with the works of testCatalog.js, and resolves once its first screen is up.
 *
 * - `device`: 'phone', 'watch' or 'watch-square'.
 * - `settings`: stored before the app starts. Speed Setup and the gesture guide are done unless these say otherwise.
 * - `prepare(library)`: puts anything else in storage first. `storage`: that of an earlier run, to restart on it.
 * - `voices`, `engine`: what can speak; by default nothing. `speak` in the result is expo-speech's, as a Jest mock.
 *
 * `startPeer()` links the other device, without its screens, and resolves with its `{ library, sync }`.
 */
export async function renderApp({
    device = 'phone',
    settings,
    prepare,
    storage = createMemoryStorage(),
    voices = [],
    engine = 'com.google.android.tts'
} = {}) {
    const links = createLinkPair();
    const [role, peerRole] = device === 'phone' ? ['phone', 'watch'] : ['watch', 'phone'];

    if (mockDevice.isRunning) {
        screen.unmount();
    }
    jest.useFakeTimers();
    become(device);
    links.setConnected(false);
    Speech.speak.mockReset();
    Object.assign(mockDevice, { storage, voices, engine, link: links[role], crownHandlers: new Set(), isRunning: true });

    const before = await libraryOn(storage);

    before.updateSettings({ onboarded: true, gesturesExplained: true, ...settings });
    await prepare?.(before);
    await jest.advanceTimersByTimeAsync(0);
    render(<mockDevice.App />);
    await pass(100);

    async function startPeer() {
        const peerStorage = createMemoryStorage();
        const library = await libraryOn(peerStorage);
        const sync = createSync({ ...peerStorage, role: peerRole, library, link: links[peerRole], clock, takeTurn: async () => {} });

        await sync.start();
        await setLinked(true);

        return { library, sync };
    }

    async function setLinked(isLinked) {
        await act(async () => links.setConnected(isLinked));
        await pass(100);
    }

    return { ...mockDevice.services, storage, speak: Speech.speak, startPeer, setLinked };
}

afterEach(() => {
    mockDevice.isRunning = false;
    jest.clearAllTimers();
});
