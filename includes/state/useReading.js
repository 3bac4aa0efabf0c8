import { useEffect, useState } from 'react';

import { connectPlayer } from './connectPlayer';
import { openAtPlace } from './openAtPlace';
import { useLibrary, useServices } from './useServices';

/** Opens a document in a player, at the word `at` if given. `status` is 'loading', 'ready', 'damaged' or 'gone'. */
export function useReading(id, at) {
    const services = useServices();
    const title = useLibrary(state => state.documents[id]?.title);
    const exists = title !== undefined;
    const [reading, setReading] = useState({ status: 'loading' });

    useEffect(() => {
        let isWanted = exists;
        let connection = null;

        async function open() {
            const { body, place } = await openAtPlace(services.library, id);

            if (at !== undefined) {
                await body.cover(at);
            } else if (!place) {
                throw new Error('The text is damaged at the saved place.');
            }
            if (!isWanted) {
                return;
            }

            connection = connectPlayer(services, id, body, place ?? { wordIndex: at });
            connection.player.store.subscribe(({ isDamaged }) => isDamaged && setReading({ status: 'damaged' }));
            if (at !== undefined) {
                connection.player.seek(at);
            }
            services.library.markOpened(id);
            setReading({ status: 'ready', player: connection.player });
        }

        open().catch(() => isWanted && setReading({ status: 'damaged' }));

        return () => {
            isWanted = false;
            connection?.disconnect();
        };
    }, [services, id, at, exists]);

    return exists ? { ...reading, title } : { status: 'gone' };
}
