export const END_MARKER = /\*\*\* ?END OF TH(?:E|IS) PROJECT GUTENBERG/;

// A caption may hold one more level of brackets, for a copyright line.
const PICTURE = /\s*\[(?:Illustration|Picture)\b(?:[^[\]]|\[[^[\]]*\])*\]\s*/g;
const HEADING_IN_PICTURE = /\n\s*(chapter [ivxl\d]+\.?)\s*\]/i;

function withoutPictures(text) {
    return text.replace(PICTURE, (picture, start) => {
        const heading = picture.match(HEADING_IN_PICTURE)?.[1];
        const splitsSentence = /[\p{Ll},]/u.test(text.charAt(start - 1)) && /\p{Ll}/u.test(text.charAt(start + picture.length));

        if (heading) {
            return `\n\n${heading}\n\n`;
        }

        return splitsSentence ? ' ' : '\n\n';
    });
}

// Applied in order. Other square brackets are the author's, and stay.
const MARKUP = [
    // The editor's note goes, and the verse that it brings in stays.
    [/\[later editions continued as follows([^\]]*)\]/g, '$1'],
    [/\[Footnote: ([^\]]*)\]/g, '($1)'],
    // An opening parenthesis mistyped as a bracket.
    [/\[([^[\]()]*\))/g, '($1'],
    // Typesetting hints round the first line of a letter.
    [/\/\*(?: NIND| RIGHT)?|\*\//g, ''],
    // Scene breaks, then footnote marks and bullets.
    [/^[ \t]*(?:\*[* ]*|-{5,}[ \t]*)$/gm, ''],
    [/\*/g, ''],
    // A year with its last digits left blank, then italics.
    [/(?<=\d)__/g, '—'],
    [/_/g, ''],
    // Two hyphens are a dash, and more stand for a name left out.
    [/-{4,}/g, '——'],
    [/-{2,3}/g, '—']
];

// Set off by spaces, these marks would flash up as words of their own.
const GAP_BEFORE_CLOSING_MARK = /\s+(?=[—….’”?!][….’”"?!]*(?:\s|$))/g;
const GAP_AFTER_OPENING_MARK = /(?<=(?:^|\s)[“‘…£]+)\s+/g;

function tidy(paragraph) {
    return paragraph.split('\n').map(line => line.trim().replace(/\s{2,}/g, ' ')).join('\n').trim()
        .replace(GAP_BEFORE_CLOSING_MARK, '')
        .replace(GAP_AFTER_OPENING_MARK, '');
}

/** The paragraphs of a Project Gutenberg plain text, without its markup or licence. They keep line breaks, not indents. */
export function paragraphsOf(source) {
    const text = MARKUP.reduce(
        (result, [pattern, replacement]) => result.replace(pattern, replacement),
        withoutPictures(source.split(END_MARKER)[0].replace(/\r\n?/g, '\n'))
    );

    return text.split(/\n\s*\n/).map(tidy).filter(Boolean);
}

/** Joins paragraphs of prose, whose line breaks come from the printer and mean nothing. */
export const asProse = paragraphs => paragraphs.map(paragraph => paragraph.replaceAll('\n', ' ')).join('\n\n');
