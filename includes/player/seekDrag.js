import { clamp } from './speed.js';

/** A finger on a progress bar `width` dp long. The stream stands still, and the position moves only on release. */
export function createSeekDrag({ player, width, inset, onPreview }) {
    const indexAt = ({ x }) => Math.round(clamp((x - inset) / (width - 2 * inset), 0, 1) * (player.body.wordCount - 1));

    function end() {
        onPreview(null);
        player.release('seek');
    }

    return {
        down(point) {
            player.hold('seek');
            onPreview(indexAt(point));
        },
        move: point => onPreview(indexAt(point)),
        up(point) {
            player.seek(indexAt(point));
            end();
        },
        cancel: end
    };
}
