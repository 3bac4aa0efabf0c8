import { cutChapters } from './cutChapters.js';
import { titleCase } from './titles.js';

const NUMERAL = '(?:[IVXL]+|\\d{1,2})';
const TITLE = '(?<title>\\S.{0,79})';
const HEADINGS = [
    `(?<label>Chapter|CHAPTER|Letter|LETTER|Stave|STAVE|ADVENTURE) ${NUMERAL}[.:]?(?:\\s${TITLE})?`,
    `${NUMERAL}(?:\\.?\\n|\\. )${TITLE}`,
    `${NUMERAL}\\.?`,
    '(?:THE |The )?(?<name>PREFACE|Preface|EPILOGUE|Epilogue)\\.?'
].map(pattern => new RegExp(`^${pattern}$`));
const BARE_NUMERAL = new RegExp(`^${NUMERAL}\\.?$`);
const PART = /^PART [A-Z]+—.*$/;
// A signature has fewer words, or quotes or a full stop.
const CAPITALS = /^(?<title>(?:[A-Z][A-Z.’']* ){2,}[A-Z]+)$/;

const isTitle = paragraph => /^.{1,80}$/.test(paragraph);

/** Joins each bare numeral to the title below it. One with no title marks a section inside a chapter, and goes. */
function joinTitles(paragraphs) {
    return paragraphs.flatMap((paragraph, index) => {
        if (BARE_NUMERAL.test(paragraph)) {
            return [];
        }

        return BARE_NUMERAL.test(paragraphs[index - 1]) && isTitle(paragraph) ? `${paragraphs[index - 1]}\n${paragraph}` : paragraph;
    });
}

function readHeading(paragraph, patterns) {
    const match = patterns.map(pattern => paragraph.match(pattern)).find(Boolean);

    return match ? { ...match.groups } : null;
}

/** Chapters are numbered by counting them, since printed numerals can be wrong. Letters are counted apart. */
function nameChapters(chapters) {
    const counts = { Chapter: 0, Letter: 0 };

    return chapters.map(({ heading: { label, title, name }, text }) => {
        if (name) {
            return { title: titleCase(name), text };
        }

        const series = /letter/i.test(label) ? 'Letter' : 'Chapter';
        const number = ++counts[series];

        return { title: title ? `${number}. ${titleCase(title)}` : `${series} ${number}`, text };
    });
}

/** The novel that `novel`, an entry of novels.js, describes. Throws if the paragraphs do not match it. */
export function cutNovel(paragraphs, novel) {
    const { title, author, headings } = novel;
    const story = (headings === 'titled' ? joinTitles(paragraphs) : paragraphs).filter(paragraph => !PART.test(paragraph));
    const patterns = headings === 'capitals' ? [CAPITALS] : HEADINGS;
    const chapters = cutChapters(story, novel, paragraph => readHeading(paragraph, patterns));

    return { title, author, kind: 'book', sections: nameChapters(chapters) };
}
