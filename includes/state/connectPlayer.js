import { clock } from '../device/clock';
import { onInterruption } from '../device/interruptions';
import { speech } from '../device/speech';
import { locate, placeIn } from '../library/positions';
import { createPlayer } from '../player/player';
import { voiceFor } from './voices';

/** A player for one document, wired to settings, storage, sync and interruptions. `disconnect` saves and stops it. */
export function connectPlayer({ library, sync, turns, voices }, id, body) {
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
        position: locate(body, library.store.getState().positions[id]),
        onSave: ({ wordIndex, finished }) => library.savePosition(id, placeIn(body, wordIndex, finished))
    });

    const subscriptions = [
        onInterruption(player.interrupt),
        voices.store.subscribe(() => player.configure(playerSettings())),
        player.store.subscribe(({ status }, before) => status !== before.status && sync.setPlaying(status === 'playing')),
        library.store.subscribe(({ settings, positions }, before) => {
            const position = positions[id];

            if (settings !== before.settings) {
                player.configure(playerSettings());
            }
            if (position && position !== before.positions[id] && position.deviceId !== library.deviceId) {
                player.follow(locate(body, position));
            }
        })
    ];

    function disconnect() {
        player.interrupt();
        subscriptions.forEach(unsubscribe => unsubscribe());
    }

    return { player, disconnect };
}
