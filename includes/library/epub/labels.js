export const MAX_LABEL_LENGTH = 300;

/** A title or name on one line, and short enough to store and show. */
export function tidyLabel(text) {
    return text.replace(/\s+/g, ' ').trim().slice(0, MAX_LABEL_LENGTH).replace(/[\uD800-\uDBFF]$/, '');
}

/** Gathers the text of one element at a time, for a markup visitor. */
export function createLabelReader() {
    let label = null;

    return {
        text(text) {
            if (label !== null && label.length < MAX_LABEL_LENGTH) {
                label += text.replace(/\s+/g, ' ');
            }
        },

        /** Starts a label, and returns the function that ends it and hands it to `onLabel`. */
        start(onLabel) {
            label = '';

            return () => {
                onLabel(tidyLabel(label ?? ''));
                label = null;
            };
        },

        /** Returns the function that takes back whatever is read from now until it is called. */
        skip() {
            const before = label;

            return () => {
                label = before;
            };
        }
    };
}
