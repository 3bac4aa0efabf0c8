import { Tokenizer } from 'htmlparser2';

import { createEntityDecoder } from './entities.js';
import { unreadable } from './unreadable.js';

export const MAX_DEPTH = 500000;

const SLICE_LENGTH = 8192;
const LONGEST_ENTITY = 40;
const EMPTY_ELEMENTS = new Set('area base br col embed hr img input link meta param source track wbr'.split(' '));

// Fed in after the file. If it does not come out as a tag, an unclosed comment, quote or script has swallowed the text.
const END_TAG = 'end-of-file';
// A file that ends with one of these open was cut short.
const OUTER_ELEMENTS = ['package', 'head', 'body'];
// What an attribute's value looks like when a lost quote has made text part of it.
const SWALLOWED_TEXT = /^[^<>]*>[^<]*<[/a-z]/i;

const localName = tag => tag.slice(tag.indexOf(':') + 1).toLowerCase();
const ignore = () => {};

/** Pairs end tags with start tags. htmlparser2's own Parser takes time quadratic in the depth to do so. */
function createNesting(visitor) {
    const names = [];
    const endings = [];
    const openCounts = new Map();

    function closeInnermost(endTag) {
        const name = names.pop();

        openCounts.set(name, openCounts.get(name) - 1);
        endings.pop()?.(endTag);

        return name;
    }

    return {
        empty: (name, attributes) => visitor.open(name, attributes)?.(name),
        isOpen: name => openCounts.get(name) > 0,
        open(name, attributes) {
            if (names.length === MAX_DEPTH) {
                throw unreadable('elements are nested too deeply');
            }
            names.push(name);
            endings.push(visitor.open(name, attributes));
            openCounts.set(name, (openCounts.get(name) ?? 0) + 1);
        },
        close(name) {
            while (names.length > 0 && closeInnermost(name) !== name) {
                // An end tag also closes whatever was left open inside its element.
            }
        }
    };
}

/** A slice never ends inside an entity or a CRLF, so each piece of text can be read by itself. */
function sliceEnd(source, start) {
    const end = start + SLICE_LENGTH;
    const ampersand = source.slice(end - LONGEST_ENTITY, end).lastIndexOf('&');

    if (ampersand >= 0) {
        return end - LONGEST_ENTITY + ampersand;
    }

    return source[end - 1] === '\r' ? end - 1 : end;
}

/**
 * Walks XML or sloppy HTML, yielding the fraction done after each slice.
 *
 * `visitor.open(name, attributes)` gets lower-case names, an element's without its prefix. It may return a function, which is
 * called when the element ends with the name of the end tag that ended it: its own, an outer one's, or null for the end of the
 * file. `visitor.text(text)` is optional, and may get one run of text in several pieces.
 */
export function* walkMarkup(markup, visitor) {
    const source = `${markup}<${END_TAG}/>`;
    const nesting = createNesting(visitor);
    const entities = createEntityDecoder(source.length + SLICE_LENGTH);
    let tag = null;
    let attributes, attribute, value;
    let started = false;
    let complete = false;

    function endStartTag(selfClosing) {
        if (tag === END_TAG) {
            complete ||= started && !OUTER_ELEMENTS.some(nesting.isOpen);
        } else if (selfClosing || EMPTY_ELEMENTS.has(tag)) {
            nesting.empty(tag, attributes);
        } else {
            nesting.open(tag, attributes);
        }
        started = true;
    }

    function endElement(start, end) {
        const name = localName(source.slice(start, end));

        if (nesting.isOpen(name)) {
            nesting.close(name);
            complete ||= name === 'html';
        } else if (name !== tag || !EMPTY_ELEMENTS.has(name)) {
            // As in a browser, a stray </p> or </br> still breaks the text. The second half of <br></br> does not.
            nesting.empty(name, {});
        }
        tag = null;
    }

    function endAttribute() {
        if (SWALLOWED_TEXT.test(value) || attribute.includes('<')) {
            throw unreadable(`a <${tag}> tag runs on into the text`);
        }
        attributes[attribute] ??= entities.inAttribute(value);
    }

    // Without a JIT, the tokenizer is twice as fast when it leaves entities alone.
    const tokenizer = new Tokenizer({ decodeEntities: false }, {
        onopentagname(start, end) {
            tag = localName(source.slice(start, end));
            attributes = {};
        },
        onattribname(start, end) {
            attribute = source.slice(start, end).toLowerCase();
            value = '';
        },
        onattribdata(start, end) {
            value += source.slice(start, end);
        },
        onattribend: endAttribute,
        onopentagend: () => endStartTag(false),
        onselfclosingtag: () => endStartTag(true),
        onclosetag: endElement,
        ontext: (start, end) => started && visitor.text?.(entities.inText(source.slice(start, end))),
        oncdata: (start, end, closer) => visitor.text?.(source.slice(start, end - closer)),
        ondeclaration: (start, end) => entities.declare(source.slice(start, end)),
        oncomment: ignore,
        onprocessinginstruction: ignore
    });

    for (let start = 0; start < source.length;) {
        const end = Math.min(sliceEnd(source, start), source.length);

        tokenizer.write(source.slice(start, end));
        start = end;
        yield end / source.length;
    }

    if (!complete) {
        throw unreadable('the markup is missing or breaks off');
    }
    nesting.close(null);
}
