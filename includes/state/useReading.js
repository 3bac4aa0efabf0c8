import { useEffect, useState } from 'react';

import { connectPlayer } from './connectPlayer';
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
            const body = await services.library.openBody(id).catch(() => null);

            if (isWanted && body) {
                connection = connectPlayer(services, id, body);
                if (at !== undefined) {
                    connection.player.seek(at);
                }
                services.library.markOpened(id);
            }
            if (isWanted) {
                setReading(body ? { status: 'ready', player: connection.player } : { status: 'damaged' });
            }
        }

        open();

        return () => {
            isWanted = false;
            connection?.disconnect();
        };
    }, [services, id, at, exists]);

    return exists ? { ...reading, title } : { status: 'gone' };
}
