/** What stands between two pieces of text. Where several meet, the widest wins. A wrap is a line end in the source. */
export const GAP = { none: 0, space: 1, wrap: 2, line: 3, paragraph: 4 };

const SEPARATORS = ['', ' ', ' ', '\n', '\n\n'];
const SOURCE_WRAP = /[\r\n][ \t\r\n]*/g;
const SOURCE_SPACE = /[ \t\r\n]+/g;
const LINE_END = /[\r\n]/;

// Han, kana and their punctuation; surrogates stand for the rarer Han. Korean is written with spaces.
const UNSPACED = /[\u2E80-\u312F\u3190-\u9FFF\uD840-\uD8BF\uF900-\uFAFF\uFE30-\uFE6F\uFF00-\uFF9F]/;
const SHARED_WITH_UNSPACED = /[—―‘’“”…─\uDC00-\uDFFF]/;

const isSourceSpace = character => character === ' ' || character === '\n' || character === '\t' || character === '\r';
const fitsUnspaced = character => UNSPACED.test(character) || SHARED_WITH_UNSPACED.test(character);
const wrapsWithoutSpace = (left, right) => UNSPACED.test(left + right) && fitsUnspaced(left) && fitsUnspaced(right);

function unwrap(text) {
    if (!UNSPACED.test(text)) {
        return text.replace(SOURCE_WRAP, ' ');
    }

    return text.replace(SOURCE_SPACE, (space, at) => {
        return LINE_END.test(space) && wrapsWithoutSpace(text[at - 1], text[at + space.length]) ? '' : ' ';
    });
}

/** Collects a book's text as a browser would lay it out, and the places where its sections start. */
export function createTextFlow() {
    const parts = [];
    const sections = [{ title: '', part: 0, length: 0 }];
    let length = 0;
    let line = { part: 0, length: 0 };
    let gap = GAP.paragraph;
    let waiting = null;

    const lastCharacter = () => parts.at(-1)?.slice(-1) ?? '';

    function widenGap(wider) {
        gap = Math.max(gap, wider);
    }

    function noteSpace(space) {
        if (space) {
            widenGap(LINE_END.test(space) ? GAP.wrap : GAP.space);
        }
    }

    /** A section starts with its line, so that an anchor after a drop cap or inside a heading splits nothing. */
    function placeSection() {
        const isLineTaken = line.part <= sections.at(-1).part && sections.length > 1;

        sections.push({ title: waiting, ...isLineTaken ? { part: parts.length, length } : line });
        waiting = null;
    }

    function append(text) {
        if (gap >= GAP.line) {
            line = { part: parts.length, length };
        }

        if (waiting !== null && gap !== GAP.none) {
            placeSection();
        }

        const part = (gap === GAP.wrap && wrapsWithoutSpace(lastCharacter(), text[0]) ? '' : SEPARATORS[gap]) + text;

        parts.push(part);
        length += part.length;
        gap = GAP.none;
    }

    function write(text) {
        let start = 0;
        let end = text.length;

        while (start < end && isSourceSpace(text[start])) {
            start += 1;
        }

        while (end > start && isSourceSpace(text[end - 1])) {
            end -= 1;
        }
        noteSpace(text.slice(0, start));

        if (start < end) {
            append(unwrap(text.slice(start, end)));
            noteSpace(text.slice(end));
        }
    }

    function breakLine() {
        gap = gap >= GAP.line ? GAP.paragraph : GAP.line;
    }

    return {
        write,
        breakLine,
        widenGap,
        lastCharacter,
        gap: () => gap,

        writePreformatted(text) {
            for (const [number, row] of text.split(/\r\n?|\n/).entries()) {
                if (number > 0) {
                    breakLine();
                }
                write(row);
            }
        },

        /** Makes the next text touch the last. */
        closeGap() {
            gap = GAP.none;
        },

        dropLastCharacter() {
            parts.push(parts.pop().slice(0, -1));
            length -= 1;
        },

        /** Starts a section at the next text, or with `inLine` at the text that this line already has. */
        startSection(title, { inLine = false } = {}) {
            waiting = title;

            if (inLine && gap < GAP.line) {
                placeSection();
            }
        },

        /** Starts a section back at `mark`, which must be at a paragraph break. */
        insertSection(title, mark) {
            if (parts.length === mark.part) {
                waiting ??= title;
            } else {
                sections.splice(mark.section, 0, { title, part: mark.part, length: mark.length });
            }
        },

        /** Gives the current section a title if it has none and started no more than `reach` characters before `mark`. */
        nameSection(title, mark, reach) {
            if (mark.length - sections.at(-1).length <= reach) {
                sections.at(-1).title ||= title;
            }
        },

        mark: () => ({ part: parts.length, section: sections.length, length, line, gap }),

        /** The text written since `mark`, with the gap before it, or null if that is over `limit` characters. */
        since: (mark, limit) => length - mark.length <= limit ? parts.slice(mark.part).join('') : null,

        /** Takes back the text written since `mark`. A section that started in it starts at the next text instead. */
        rewind(mark) {
            const undone = sections.splice(mark.section).at(-1);

            waiting ??= undone?.title ?? null;
            parts.length = mark.part;
            ({ length, line, gap } = mark);
        },

        /** Gives each section as `{ title, text }`. */
        * sections() {
            for (const [number, { title, part }] of sections.entries()) {
                yield { title, text: parts.slice(part, sections[number + 1]?.part).join('') };
            }
        }
    };
}
