import { hiddenWorks, phoneShelf, watchShelf } from '../../includes/library/shelves.js';

const day = number => `2027-01-0${number}T00:00:00.000Z`;
const documentOf = (title, kind, more) => ({ id: title, title, kind, author: null, origin: 'bundled', hidden: false, lastOpenedAt: null, ...more });
const byId = list => Object.fromEntries(list.map(document => [document.id, document]));
const titles = list => list.map(({ title }) => title);

const DOCUMENTS = byId([
    documentOf('Fable', 'fable'),
    documentOf('Poem', 'poem'),
    documentOf('Zebra Book', 'book', { author: 'Émile Brontë' }),
    documentOf('Apple Book', 'book'),
    documentOf('Guide', 'article'),
    documentOf('Hidden', 'poem', { hidden: true, lastOpenedAt: day(9) }),
    documentOf('Old note', 'note', { origin: 'shared', createdAt: day(1) }),
    documentOf('New EPUB', 'book', { origin: 'epub', createdAt: day(2) }),
    documentOf('Read before', 'note', { origin: 'shared', createdAt: day(3), lastOpenedAt: day(4) }),
    documentOf('Read last', 'fable', { lastOpenedAt: day(5) })
]);

test('the watch lists what was opened, then imports, the guide, books, poems and fables', () => {
    expect(titles(watchShelf(DOCUMENTS)))
        .toEqual(['Read last', 'Read before', 'New EPUB', 'Old note', 'Guide', 'Zebra Book', 'Apple Book', 'Poem', 'Fable']);
});

test('the list is the same object until the documents change', () => {
    expect(watchShelf(DOCUMENTS)).toBe(watchShelf(DOCUMENTS));
});

test.each([
    ['all', titles(watchShelf(DOCUMENTS))],
    ['books', ['New EPUB', 'Zebra Book', 'Apple Book']],
    ['poems', ['Poem']],
    ['fables', ['Read last', 'Fable']],
    ['imports', ['Read before', 'New EPUB', 'Old note']]
])('the filter %s', (filter, expected) => {
    expect(titles(phoneShelf(DOCUMENTS, { query: ' ', filter }))).toEqual(expected);
});

test('hidden works are listed apart, and search does not find them', () => {
    expect([titles(hiddenWorks(DOCUMENTS)), phoneShelf(DOCUMENTS, { query: 'hidden' })]).toEqual([['Hidden'], []]);
});

test('every word of a query must be in the title or the author, within the filter', () => {
    expect(titles(phoneShelf(DOCUMENTS, { query: 'bronte  BOOK' }))).toEqual(['Zebra Book']);
    expect(phoneShelf(DOCUMENTS, { query: 'bronte apple' })).toEqual([]);
    expect(phoneShelf(DOCUMENTS, { query: 'bronte', filter: 'poems' })).toEqual([]);
    expect(phoneShelf(DOCUMENTS, { query: 'null' })).toEqual([]);
});

test.each([
    ['Cafe\u0301 Nights', 'CAFÉ'],
    ['Cafe Nights', 'café'],
    ['Æsop’s Fables', 'aesop\'s'],
    ['Æsop’s Fables', 'aesops'],
    ['Moby-Dick', 'moby dick'],
    ['Moby Dick', 'moby-dick'],
    ['Die Straße', 'STRASSE'],
    ['Łódź', 'lodz'],
    ['İstanbul', 'istanbul'],
    ['Οδυσσέας', 'ΟΔΥΣ'],
    ['Ёлка', 'елка'],
    ['كِتَاب', 'كتاب'],
    ['雨の本', '本'],
    ['C++ (notes)', 'c++ (']
])('%s is found by typing %s', (title, query) => {
    expect(titles(phoneShelf(byId([documentOf(title, 'book'), documentOf('Other', 'book')]), { query }))).toEqual([title]);
});
