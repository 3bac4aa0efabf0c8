import { ImportRefusal } from '../ImportRefusal.js';
import { createLabelReader } from './labels.js';
import { resolveLink } from './links.js';
import { kindOf } from './omissions.js';

const OTHER_NAV = /\b(?:landmarks|page-?list|lo[aitv])\b/;

/** The links of a nav document's or an NCX's table of contents, in order, as `{ href, title, depth }`. */
async function readEntries(archive, path, onStep) {
    const labels = createLabelReader();
    const lists = [];
    let list = null;
    let point = null;
    let depth = 0;

    function startList(type) {
        const outer = list;

        list = { type, entries: [] };
        lists.push(list);

        return () => list = outer;
    }

    function addEntry(href) {
        const entry = { href, title: '', depth };

        list.entries.push(entry);

        return entry;
    }

    const readTitle = entry => labels.start(label => entry.title ||= label);

    function open(name, attributes) {
        if (name === 'nav' || name === 'navmap') {
            return startList(`${attributes['epub:type'] ?? ''} ${attributes.role ?? ''}`);
        }

        if (!list) {
            return undefined;
        }

        if (name === 'li' || name === 'navpoint') {
            depth += 1;
            point = name === 'navpoint' ? addEntry() : null;

            return () => depth -= 1;
        }

        if (name === 'a' && attributes.href) {
            return readTitle(addEntry(attributes.href));
        }

        if (point && name === 'navlabel') {
            return readTitle(point);
        }

        if (point && name === 'content') {
            point.href = attributes.src;
        } else if (name === 'br') {
            labels.text(' ');
        }

        return ['reading', 'pageNumber'].includes(kindOf(name, attributes)) ? labels.skip() : undefined;
    }

    await archive.read(path, { open, text: labels.text }, onStep);

    const table = lists.find(({ type }) => /\btoc\b/.test(type)) ?? lists.find(({ type }) => !OTHER_NAV.test(type));

    return table?.entries.filter(entry => entry.href) ?? [];
}

/** A damaged table costs only the chapter names, which headings can supply; the text is whole without it. */
function noEntries(error) {
    if (error instanceof ImportRefusal && error.code !== 'epubTextTooLarge') {
        return [];
    }
    throw error;
}

/**
 * Where the book's chapters start: for each page, a map from fragment ('' for the top) to `{ title, depth }`, in the table's order.
 * Empty when no table leads to any page.
 */
export async function readChapterStarts(archive, { contents, pages }, onStep) {
    const inSpine = new Set(pages);
    const starts = new Map();

    for (const path of contents) {
        for (const entry of starts.size > 0 ? [] : await readEntries(archive, path, onStep).catch(noEntries)) {
            const link = resolveLink(entry.href, path);
            const page = archive.nameOf(link.path);

            if (inSpine.has(page)) {
                const fragments = starts.get(page) ?? new Map();
                const earlier = fragments.get(link.fragment);

                // A part and its first chapter often share a place. The chapter's name fits in with the ones that follow.
                if (!earlier || entry.depth > earlier.depth) {
                    starts.set(page, fragments.set(link.fragment, entry));
                }
            }
        }
    }

    return starts;
}
