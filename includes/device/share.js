import { useEffect, useEffectEvent, useRef } from 'react';

function toShare({ text, files }, contentUri) {
    const file = files?.[0];

    if (text) {
        return { text };
    }

    return file && !file.mimeType?.startsWith('text/') ? { uri: contentUri ?? file.path, name: file.fileName ?? '' } : {};
}

/**
 * Calls `handler` once for each thing sent through the share sheet: `{ text }`, `{ uri, name }` for a file, or `{}` when
 * nothing usable came, as with a text file. The package is loaded here, since a watch has no share target.
 */
export function useShareSheet(handler) {
    const { ShareIntentModule, useShareIntent } = require('expo-share-intent');
    const contentUri = useRef(null);

    // On Android the hook gives an unescaped path, which may also be one that the app cannot read. It drops the
    // address that the sender granted, so that is taken from the event, ahead of the hook's own listener.
    useEffect(() => {
        const subscription = ShareIntentModule?.addListener('onChange', ({ value }) => {
            contentUri.current = value.files?.[0]?.contentUri;
        });

        return () => subscription?.remove();
    }, [ShareIntentModule]);

    const { shareIntent, error, resetShareIntent } = useShareIntent();

    const deliver = useEffectEvent(share => {
        handler(share);
        resetShareIntent();
    });

    useEffect(() => {
        if (shareIntent.type) {
            deliver(toShare(shareIntent, contentUri.current));
        }
    }, [shareIntent]);

    useEffect(() => {
        if (error) {
            deliver({});
        }
    }, [error]);
}
