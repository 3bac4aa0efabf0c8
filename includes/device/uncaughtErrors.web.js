/** Hears of errors in timers and event handlers. */
export function onUncaughtError(handler) {
    // Browsers also send harmless notices this way, which carry no error.
    const listener = event => event.error && handler();

    window.addEventListener('error', listener);

    return () => window.removeEventListener('error', listener);
}
