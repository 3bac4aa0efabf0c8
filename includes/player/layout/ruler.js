import { ADVANCES } from './advances.js';

// All widths are in em, so that they hold at any font size.

const KNOWN = new Map(Object.entries(ADVANCES).flatMap(([width, characters]) => (
    [...characters].map(character => [character.charCodeAt(0), width / 1000])
)));
const MOST_REMEMBERED = 2000;

export const SPACE_WIDTH = KNOWN.get(32);

/** Exact for the reading font's own glyphs. Others count as `unknown(code)`. */
function sum(text, unknown) {
    let width = 0;

    for (let at = 0; at < text.length; at++) {
        const code = text.charCodeAt(at);

        width += KNOWN.get(code) ?? unknown(code);
    }

    return width;
}

// East Asian characters are square, and each half of a surrogate pair is half an emoji.
const guess = code => ((code >= 0x2e80 && code < 0xd800) || code >= 0xf900 ? 1 : 0.62);
const giveUp = () => NaN;

export const estimateWidth = text => sum(text, guess);

/** Widths of rendered text. Text with a glyph from another font has to be measured on screen, and is then remembered. */
export function createRuler() {
    const measured = new Map();

    return {
        /** Runs `layOut(widthOf, isExact)`. Its result rests on estimates until `unmeasured` comes back empty. */
        attempt(layOut) {
            const unmeasured = new Set();

            function widthOf(text) {
                const width = measured.get(text) ?? sum(text, giveUp);

                if (Number.isNaN(width)) {
                    unmeasured.add(text);

                    return estimateWidth(text);
                }

                return width;
            }

            return { result: layOut(widthOf, () => unmeasured.size === 0), unmeasured: [...unmeasured] };
        },

        /** Takes `[text, width]` pairs. A view that is not on screen measures nothing, and its estimate stands. */
        learn(widths) {
            if (measured.size > MOST_REMEMBERED) {
                measured.clear();
            }
            widths.forEach(([text, width]) => measured.set(text, width || estimateWidth(text)));
        }
    };
}
