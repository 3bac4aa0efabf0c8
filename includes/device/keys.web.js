/** `actions` maps a key to `{ down, up, repeats }`. These keys go to the player even while a button has the focus. */
export function onKeys(actions) {
    function handle(event) {
        const action = actions[event.key];

        if (!action || event.ctrlKey || event.metaKey || event.altKey) {
            return;
        }

        event.preventDefault();
        event.stopPropagation();
        if (event.type === 'keyup') {
            action.up?.();
        } else if (!event.repeat || action.repeats) {
            action.down();
        }
    }

    // A key that is down when the window loses the focus never comes up.
    const releaseAll = () => Object.values(actions).forEach(action => action.up?.());
    const listening = new AbortController();

    window.addEventListener('keydown', handle, { capture: true, signal: listening.signal });
    window.addEventListener('keyup', handle, { capture: true, signal: listening.signal });
    window.addEventListener('blur', releaseAll, { signal: listening.signal });

    return () => listening.abort();
}
