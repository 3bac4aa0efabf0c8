/** A set of handlers. `add` returns the function that takes its handler out again. */
export function createListeners() {
    const entries = new Set();

    return {
        add(handler) {
            const entry = { handler };

            entries.add(entry);

            return () => {
                entries.delete(entry);
            };
        },
        emit: value => entries.forEach(({ handler }) => handler(value)),
        isEmpty: () => entries.size === 0
    };
}
