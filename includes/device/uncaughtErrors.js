/** Hears of errors in timers and event handlers, which would otherwise close a release build. */
export function onUncaughtError(handler) {
    const report = ErrorUtils.getGlobalHandler();

    ErrorUtils.setGlobalHandler((error, isFatal) => {
        report(error, false);
        if (isFatal) {
            handler();
        }
    });

    return () => ErrorUtils.setGlobalHandler(report);
}
