import { MAX_LABEL_LENGTH, tidyLabel } from './labels.js';
import { isMarker, kindOf, LONGEST_MARKER } from './omissions.js';
import { isDropCap, isInitial, mendDropCap, mendMarker, mendPictureInitial } from './seams.js';
import { GAP } from './textFlow.js';

const HEADING = /^h[1-6]$/;
const BLOCKS = new Set([
    'address article aside blockquote body caption center dd details dialog dir div dl dt fieldset figcaption figure footer form',
    'h1 h2 h3 h4 h5 h6 header hgroup hr legend li main menu nav ol p pre section summary table td th tr ul',
    // DTBook, which EPUB 2 allows in place of XHTML.
    'bridgehead byline dateline docauthor doctitle hd line note sidebar'
].join(' ').split(' '));

// A heading names an untitled section only if it stands within this many characters of the section's start.
const HEADING_REACH = 100;

/**
 * A markup visitor that writes one page into `flow`.
 *
 * `starts` maps this page's ids to the chapters that begin at them. It is null for a book with no table of contents, where each
 * page and each main heading starts one. Call `finish` after the page.
 */
export function createPageVisitor(flow, { starts, language }) {
    const [firstFragment, firstStart] = starts?.entries().next().value ?? [];
    const unmet = new Map(starts);
    const top = flow.mark();
    const depths = { pre: 0, link: 0, raised: 0 };
    const counts = { link: 0, raised: 0 };
    let inHeading = false;
    let headingEnd = -1;
    let mend = null;
    let touching = false;

    function text(piece) {
        if (mend && piece.trim()) {
            piece = mend(piece, touching && piece.trimStart() === piece);
            mend = null;
        }
        touching = false;
        (depths.pre > 0 ? flow.writePreformatted : flow.write)(piece);
    }

    function mendNextText(how) {
        mend = how;
        touching = true;
    }

    function breakParagraph() {
        flow.widenGap(GAP.paragraph);
        inHeading = false;
        touching = false;
    }

    /** With crossed tags, as in <b><p>W</b>ord</p>, the paragraph lasts until its own end tag. */
    function endParagraph(endTag) {
        if (BLOCKS.has(endTag)) {
            breakParagraph();
        }
    }

    function meetAnchor(id) {
        if (id && unmet.has(id)) {
            flow.startSection(unmet.get(id).title, { inLine: inHeading });
            unmet.delete(id);
        }
    }

    function openHeading(name) {
        const isMain = name === 'h1' || name === 'h2';
        const mark = flow.mark();

        // A subtitle straight after a main heading starts nothing.
        if (!starts && isMain && mark.length !== headingEnd) {
            flow.startSection('');
        }
        inHeading = true;

        return () => {
            const title = tidyLabel(flow.since(mark, MAX_LABEL_LENGTH) ?? '');

            if (title) {
                flow.nameSection(title, mark, HEADING_REACH);
                headingEnd = isMain ? flow.mark().length : -1;
            }
        };
    }

    function openBlock(name) {
        breakParagraph();

        if (name === 'pre') {
            depths.pre += 1;

            return inTurn(() => depths.pre -= 1, endParagraph);
        }

        return HEADING.test(name) ? inTurn(openHeading(name), endParagraph) : endParagraph;
    }

    /** Text is taken back only at the element's own end tag, so one that was never closed cannot take the chapter with it. */
    function openUnseen(name, kind) {
        const mark = flow.mark();

        return endTag => {
            if (endTag === name || (kind === 'reading' && endTag === 'ruby')) {
                flow.rewind(mark);
            }
        };
    }

    function openMarker(kind) {
        const mark = flow.mark();
        const before = mark.gap === GAP.none ? flow.lastCharacter() : '';
        const partner = { link: 'raised', raised: 'link' }[kind];
        const partnersBefore = counts[partner];

        if (partner) {
            depths[kind] += 1;
            counts[kind] += 1;
        }

        return () => {
            const written = flow.since(mark, LONGEST_MARKER);
            const raisedLink = partner && (depths[partner] > 0 || counts[partner] > partnersBefore);
            const gapAfter = flow.gap();

            if (partner) {
                depths[kind] -= 1;
            }

            if (written && isMarker(kind, written.trim(), { before, raisedLink })) {
                flow.rewind(mark);
                flow.widenGap(Math.max(gapAfter, /^\s/.test(written) ? GAP.space : GAP.none));
                mendNextText(mendMarker(flow));
            }
        };
    }

    function openDropCap() {
        const mark = flow.mark();

        return () => {
            if (isInitial(flow.since(mark, LONGEST_MARKER)?.trim() ?? '')) {
                mendNextText(mendDropCap(flow, language));
            }
        };
    }

    function openInside(name, attributes) {
        const kind = kindOf(name, attributes);

        if (kind) {
            return kind === 'unseen' || kind === 'reading' ? openUnseen(name, kind) : openMarker(kind);
        }

        if (name === 'br') {
            flow.breakLine();
        } else if (name === 'img' && isInitial(attributes.alt?.trim() ?? '')) {
            mendNextText(mendPictureInitial(flow, language, attributes.alt.trim()));
        } else if (isDropCap(attributes)) {
            return openDropCap();
        }

        return undefined;
    }

    function open(name, attributes) {
        const endBlock = BLOCKS.has(name) ? openBlock(name) : undefined;

        meetAnchor(attributes.id);
        meetAnchor(name === 'a' && attributes.name);

        return inTurn(openInside(name, attributes), endBlock);
    }

    /** A page's first entry whose anchor does not exist still leads to the page, as it does in any reading system. */
    function finish() {
        if (firstFragment && unmet.has(firstFragment) && !starts.has('')) {
            flow.insertSection(firstStart.title, top);
        }
        breakParagraph();
    }

    if (!starts || starts.has('')) {
        flow.startSection(starts?.get('').title ?? '');
    }

    return { open, text, finish };
}

function inTurn(first, second) {
    if (!first || !second) {
        return first ?? second;
    }

    return endTag => {
        first(endTag);
        second(endTag);
    };
}
