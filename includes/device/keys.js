/** Keyboard steering belongs to the web preview; see the web twin of this file. */
export function onKeys() {
    return () => {};
}
