import { useEffect, useEffectEvent } from 'react';

function toShare({ text, files }) {
    const file = files?.[0];

    if (text) {
        return { text };
    }

    return file && !file.mimeType?.startsWith('text/') ? { uri: file.path, name: file.fileName ?? '' } : {};
}

/**
 * Calls `handler` once for each thing sent through the share sheet: `{ text }`, `{ uri, name }` for a file, or `{}` when
 * nothing usable came, as with a text file. The package is loaded here, since a watch has no share target.
 */
export function useShareSheet(handler) {
    const { shareIntent, error, resetShareIntent } = require('expo-share-intent').useShareIntent();

    const deliver = useEffectEvent(share => {
        handler(share);
        resetShareIntent();
    });

    useEffect(() => {
        if (shareIntent.type) {
            deliver(toShare(shareIntent));
        }
    }, [shareIntent]);

    useEffect(() => {
        if (error) {
            deliver({});
        }
    }, [error]);
}
