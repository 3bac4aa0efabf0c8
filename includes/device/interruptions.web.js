/** Calls `handler()` when the page is hidden or left. Not on blur: the preview shows two devices side by side. */
export function onInterruption(handler) {
    const onLeave = () => handler();
    const onVisibility = () => window.document.hidden && handler();

    window.addEventListener('pagehide', onLeave);
    window.document.addEventListener('visibilitychange', onVisibility);

    return () => {
        window.removeEventListener('pagehide', onLeave);
        window.document.removeEventListener('visibilitychange', onVisibility);
    };
}
