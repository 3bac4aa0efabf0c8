const FILTERS = {
    all: () => true,
    books: ({ kind }) => kind === 'book',
    poems: ({ kind }) => kind === 'poem',
    fables: ({ kind }) => kind === 'fable',
    imports: ({ origin }) => origin !== 'bundled'
};
// The one bundled article is the reading guide.
const BUNDLED_ORDER = ['article', 'book', 'poem', 'fable', 'note'];

// Latin, Greek and Cyrillic accents, Hebrew points, Arabic vowel signs, soft hyphens and apostrophes.
const IGNORED = /[\u0300-\u036f\u0591-\u05bd\u05bf-\u05c7\u064b-\u065f]|[\u00ad'‘’ʼ]/g;
// What decomposition leaves alone, though nobody types it to search.
const PLAIN = { æ: 'ae', œ: 'oe', ß: 'ss', ø: 'o', ł: 'l', đ: 'd', ð: 'd', þ: 'th', ħ: 'h', ı: 'i', ς: 'σ', '“': '"', '”': '"' };
const NOT_PLAIN = new RegExp(`[${Object.keys(PLAIN).join('')}]`, 'g');

const fold = text => text.normalize('NFKD').toLowerCase().replace(IGNORED, '').replace(NOT_PLAIN, letter => PLAIN[letter]);

// The store replaces an object only when it changes, so work done for one holds for as long as it lives.
function remembered(compute) {
    const results = new WeakMap();

    return source => {
        if (!results.has(source)) {
            results.set(source, compute(source));
        }

        return results.get(source);
    };
}

const searchTextOf = remembered(({ title, author }) => fold(`${title} ${author ?? ''}`));

const newestFirst = field => (one, other) => Number(one[field] < other[field]) - Number(one[field] > other[field]);

/** Visible documents: those opened, latest first; then imports, newest first; then bundled works by kind, in catalog order. */
export const watchShelf = remembered(documents => {
    const visible = Object.values(documents).filter(({ hidden }) => !hidden);
    const unopened = visible.filter(({ lastOpenedAt }) => !lastOpenedAt);

    return [
        ...visible.filter(({ lastOpenedAt }) => lastOpenedAt).sort(newestFirst('lastOpenedAt')),
        ...unopened.filter(FILTERS.imports).sort(newestFirst('createdAt')),
        ...BUNDLED_ORDER.flatMap(kind => unopened.filter(document => document.origin === 'bundled' && document.kind === kind))
    ];
});

/** The same order, narrowed to a filter and to documents whose title and author hold every word of the query. */
export function phoneShelf(documents, { query = '', filter = 'all' } = {}) {
    const terms = fold(query).split(/[\s\-‐–—,]+/).filter(Boolean);
    const matches = text => terms.every(term => text.includes(term));

    return watchShelf(documents).filter(document => FILTERS[filter](document) && (terms.length === 0 || matches(searchTextOf(document))));
}

export const hiddenWorks = remembered(documents => Object.values(documents).filter(({ hidden }) => hidden));
