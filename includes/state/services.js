import { randomUUID } from 'expo-crypto';

import { works } from '../../assets/library/catalog';
import { clock } from '../device/clock';
import { files, readAsset } from '../device/files';
import { host } from '../device/host';
import { keyValue } from '../device/keyValue';
import { createWatchLink } from '../device/link';
import { reviveSpeech } from '../device/speech';
import { onVisibility } from '../device/visibility';
import { createLibrary } from '../library/library';
import { createTurns } from '../player/turns';
import { createSync } from '../sync/sync';
import { createVoices } from './voices';

/** Wires the pure parts to this device. */
export function createServices() {
    const turns = createTurns(clock);
    const voices = createVoices();
    const library = createLibrary({ keyValue, files, bundled: { works, readAsset }, clock, newId: randomUUID });
    const sync = createSync({
        role: host.isWatch ? 'watch' : 'phone',
        link: createWatchLink(),
        takeTurn: turns.take,
        library,
        keyValue,
        files,
        clock
    });

    let stopWatching = null;

    async function start() {
        stopWatching = onVisibility(turns.setHidden);
        await reviveSpeech();
        await library.load();
        await sync.start();
        voices.search();
    }

    function stop() {
        stopWatching();
        sync.stop();
        voices.stop();
    }

    return { library, sync, turns, voices, start, stop };
}
