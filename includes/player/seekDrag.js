import { clamp } from './speed.js';

const PREVIEW_WORDS = 12;
const PREVIEW_CHARACTERS = 120;

/**
 * A finger on a progress bar `width` dp long. The stream stands still, and the position moves only on release.
 * `onPreview` gets `{ index, words }` for what is under the finger, and null afterwards.
 */
export function createSeekDrag({ player, width, inset, onPreview }) {
    const peek = player.body.fork();
    const indexAt = ({ x }) => Math.round(clamp((x - inset) / (width - 2 * inset), 0, 1) * (peek.wordCount - 1));
    let under = null;
    let words = '';
    let isLoading = false;

    // One load at a time, always for where the finger is by then. Until it is done the last words stay.
    function show() {
        if (under === null) {
            return;
        }
        if (peek.covers(under)) {
            words = peek.slice(under, under + PREVIEW_WORDS).slice(0, PREVIEW_CHARACTERS);
        } else if (!isLoading) {
            isLoading = true;
            peek.cover(under).finally(() => {
                isLoading = false;
            }).then(show, () => {});
        }
        onPreview({ index: under, words });
    }

    function move(point) {
        under = indexAt(point);
        show();
    }

    function end() {
        under = null;
        words = '';
        onPreview(null);
        player.release('seek');
    }

    return {
        down(point) {
            player.hold('seek');
            move(point);
        },
        move,
        up(point) {
            player.seek(indexAt(point));
            end();
        },
        cancel: end
    };
}
