import { clock } from '../device/clock';
import { onInterruption } from '../device/interruptions';
import { speech } from '../device/speech';
import { locate, placeIn } from '../library/positions';
import { createPlayer } from '../player/player';
import { voiceFor } from './voices';

/** A player for one document, wired to settings, storage, sync and interruptions. `disconnect` saves and stops it. */
export function connectPlayer({ library, sync, turns, voices }, id, body, position) {
    function playerSettings() {
        const { wpm, mode, punctuationPause, easeIn, ttsEnabled, ttsVoiceId } = library.store.getState().settings;
        const voice = ttsEnabled ? voiceFor(voices.store.getState().voices, ttsVoiceId, body.language) : null;

        return { wpm, mode, punctuationPause, easeIn, voice };
    }

    const player = createPlayer({
        body,
        clock,
        speech,
        turns,
        settings: playerSettings(),
        position,
        onSave: ({ wordIndex, finished }) => library.savePosition(id, placeIn(body, wordIndex, finished))
    });

    let isConnected = true;

    // A text that cannot be read there leaves the player where it is.
    async function follow(incoming) {
        const place = await locate(body.fork(), incoming).catch(() => null);

        if (place && isConnected && incoming === library.store.getState().positions[id]) {
            player.follow(place);
        }
    }

    const subscriptions = [
        onInterruption(player.interrupt),
        voices.store.subscribe(() => player.configure(playerSettings())),
        player.store.subscribe(({ status }, before) => status !== before.status && sync.setPlaying(status === 'playing')),
        library.store.subscribe(({ settings, positions }, before) => {
            if (settings !== before.settings) {
                player.configure(playerSettings());
            }
            if (positions[id] && positions[id] !== before.positions[id] && positions[id].deviceId !== library.deviceId) {
                follow(positions[id]);
            }
        })
    ];

    function disconnect() {
        isConnected = false;
        player.interrupt();
        subscriptions.forEach(unsubscribe => unsubscribe());
    }

    return { player, disconnect };
}
