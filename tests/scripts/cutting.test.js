import { cutFables } from '../../scripts/library/cutFables.js';
import { cutNovel } from '../../scripts/library/cutNovel.js';
import { cutPoem } from '../../scripts/library/cutPoem.js';
import { readGuide } from '../../scripts/library/guide.js';
import { paragraphsOf } from '../../scripts/library/plainText.js';

const edition = (...parts) => paragraphsOf([
    '*** START OF THE PROJECT GUTENBERG EBOOK 1 ***',
    'Produced by a volunteer',
    ...parts,
    'THE END',
    'End of the Project Gutenberg EBook',
    '*** END OF THE PROJECT GUTENBERG EBOOK 1 ***'
].join('\n\n'));

describe('a novel', () => {
    const FIRST = 'The ferry left at dawn, with nobody aboard but the pilot, his dog and a crate of very noisy geese.';
    const LAST = 'I saw it come back at dusk, low in the water and a great deal quieter, and the geese were “home again!”';
    const NOVEL = { title: 'The Ferry', author: 'A. Pilot', count: 2, opening: 'The ferry left', closing: 'home again' };
    const cut = (headings, ...parts) => cutNovel(edition(...parts), { ...NOVEL, headings }).sections;

    test.each([
        ['CHAPTER I. The Way Out', 'CHAPTER II. The Way Back'],
        ['CHAPTER I.\nThe Way Out', 'CHAPTER II.\nThe Way Back'],
        ['STAVE I:  THE WAY OUT', 'STAVE II:  THE WAY BACK'],
        ['ADVENTURE I. THE WAY OUT', 'II. THE WAY BACK'],
        ['1.  The Way Out', '   2.  The Way Back'],
        [' I\n\n\n The Way Out', ' II\n\n\n The Way Back'],
        ['PART ONE--Out\n\n1\n\nThe Way Out', 'PART TWO--Back\n\n2\n\nThe Way Back'],
        ['I\nThe Way Out', 'XII\nThe Way Back']
    ])('is cut at headings like %j and %j, past a contents list that repeats them', (one, two) => {
        expect(cut('titled', 'CONTENTS', one, two, one, FIRST, two, LAST)).toEqual([
            { title: '1. The Way Out', text: FIRST },
            { title: '2. The Way Back', text: LAST }
        ]);
    });

    test.each([
        [['I', 'II'], ['Chapter 1', 'Chapter 2']],
        [['Letter 1', 'Chapter 1'], ['Letter 1', 'Chapter 1']],
        [['THE PREFACE', 'CHAPTER I.'], ['Preface', 'Chapter 1']],
        [['Chapter 1', 'Epilogue'], ['Chapter 1', 'Epilogue']]
    ])('with the untitled headings %j gets the chapters %j', ([one, two], titles) => {
        expect(cut('numbered', one, FIRST, two, LAST).map(section => section.title)).toEqual(titles);
    });

    test('does not start a chapter at a numbered part of one', () => {
        expect(cut('titled', 'I. OUT', 'I.', FIRST, 'II.', FIRST, 'II. BACK', LAST)[0].text).toBe(`${FIRST}\n\n${FIRST}`);
    });

    test('does not take a signature for a heading in capitals', () => {
        expect(cut('capitals', 'THE WAY OUT', FIRST, 'ADA PILOT', 'MR. PILOT’S WAY BACK', LAST)).toEqual([
            { title: '1. The Way Out', text: `${FIRST}\n\nADA PILOT` },
            { title: '2. Mr. Pilot\'s Way Back', text: LAST }
        ]);
    });

    test('loses the printer\'s line breaks', () => {
        expect(cut('numbered', 'I', FIRST.replace(', ', ',\n'), 'II', LAST)[0].text).toBe(FIRST);
    });

    test.each([
        ['a chapter too many', ['I', FIRST, 'II', FIRST, 'III', LAST], '3 headings were found where 2 were expected'],
        ['its end cut off', ['I', FIRST, 'II', LAST.slice(0, 40)], 'closing words'],
        ['another text', ['I', LAST], 'opening words'],
        ['no first heading', [FIRST, 'II', LAST], 'first heading']
    ])('is refused with %s', (name, parts, reason) => {
        expect(() => cut('numbered', ...parts)).toThrow(reason);
    });
});

describe('fables', () => {
    const COLLECTION = { author: 'Anon', count: 3, opening: 'An Otter', closing: 'flew off', leftOut: 'The Bad One' };
    const TITLES = ['THE OTTER, THE EEL, AND THE MILL-WHEEL', 'THE BAD ONE', 'THE WREN’S HAT'];
    const paragraphs = edition(
        'CONTENTS',
        ...TITLES,
        TITLES[0],
        'An Otter met\nan Eel.',
        '    Look before\n    you dive.',
        TITLES[1],
        'Not for children.',
        TITLES[2],
        'A Wren flew off.',
        'ILLUSTRATIONS',
        '[Illustration: THE WREN’S HAT]'
    );

    test('become one work each, with the moral, apart from the one left out', () => {
        expect(cutFables(paragraphs, COLLECTION).map(({ title, kind, sections }) => [title, kind, sections])).toEqual([
            ['The Otter, the Eel, and the Mill-Wheel', 'fable', [{ title: '', text: 'An Otter met an Eel.\n\nLook before you dive.' }]],
            ['The Wren\'s Hat', 'fable', [{ title: '', text: 'A Wren flew off.' }]]
        ]);
    });

    test('are refused when the one to leave out may be there under another title', () => {
        expect(() => cutFables(paragraphs, { ...COLLECTION, leftOut: 'The Worse One' })).toThrow('The Worse One');
    });
});

describe('a poem', () => {
    const POEM = { title: 'The Kettle', author: 'Anon', opening: 'The kettle\'s on', closing: 'tea', lines: 4 };
    const STANZAS = ['  _The kettle’s on,\n    The cat is fed;_', '  The rain has gone,\n    So pour the tea.'];

    test('is its stanzas and lines alone, though a heading, a note and an index open with the same words', () => {
        const paragraphs = edition('THE KETTLE’S ON.', '“The kettle’s on” is a song.', ...STANZAS, 'ANON.', 'The kettle’s on, 12');

        expect(cutPoem(paragraphs, POEM).sections).toEqual([
            { title: '', text: 'The kettle’s on,\nThe cat is fed;\n\nThe rain has gone,\nSo pour the tea.' }
        ]);
    });

    test.each([
        ['lost a stanza and would take in the next poem', [STANZAS[0], 'THE POT', 'A pot sat by.']],
        ['gained a line', [`${STANZAS[0]}\nThe fire is lit,`, STANZAS[1]]]
    ])('is refused by name when it has %s', (name, parts) => {
        expect(() => cutPoem(edition(...parts), POEM)).toThrow('The Kettle');
    });
});

test('the guide has a chapter for each "# " line, and one for any text before them', () => {
    const { sections } = readGuide('Hello.\r\n\r\n# Tapping\r\n\r\nTap key #1.\r\n\r\n# Swiping\r\nSwipe.\r\n');

    expect(sections.map(({ title, text }) => [title, text.trim()])).toEqual([['', 'Hello.'], ['Tapping', 'Tap key #1.'], ['Swiping', 'Swipe.']]);
});
