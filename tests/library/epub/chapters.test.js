import { noise, xhtml } from '../../support/buildEpub.js';
import { readChapters } from './reading.js';

const pages = (...bodies) => bodies.map(body => ({ body }));
const entry = (title, href, children) => ({ title, href, children });
const titlesOf = async book => (await readChapters(book)).map(([title]) => title);

describe.each(['nav', 'ncx'])('chapters from the %s', toc => {
    test('may be several in one file, and may run on into the next', async () => {
        expect(await readChapters({
            toc,
            chapters: pages('<h2 id="a">A</h2><p>one</p><p><a name="b"/>two</p>', '<p>more</p><div id="é"><p>three</p></div>'),
            entries: [entry('First', 'chapter1.xhtml#a'), entry('Second', './chapter1.xhtml#b'), entry('Third', 'chapter2.xhtml#%C3%A9')]
        })).toEqual([['First', 'A ¶ one'], ['Second', 'two ¶ more'], ['Third', 'three']]);
    });

    test('follow the spine, whatever the order of the table', async () => {
        const entries = [entry('Last', 'chapter2.xhtml'), entry('First', 'chapter1.xhtml'), entry('Gone', 'gone.xhtml')];

        expect(await titlesOf({ toc, chapters: pages('one', 'two'), entries })).toEqual(['First', 'Last']);
    });

    test('include nested entries, and a chapter names a place that it shares with its part', async () => {
        const entries = [entry('Part', 'chapter1.xhtml', [entry('One', 'chapter1.xhtml'), entry('Two', 'chapter2.xhtml')])];

        expect(await titlesOf({ toc, chapters: pages('one', 'two'), entries })).toEqual(['One', 'Two']);
    });

    test('have titles on one line, without readings or page numbers', async () => {
        const title = '\n Salt &amp;<br/><i>Tar</i> <ruby>海<rt>うみ</rt></ruby><span class="pagenum">7</span>';

        expect(await titlesOf({ toc, chapters: [{ title, body: 'one' }] })).toEqual(['Salt & Tar 海']);
    });
});

describe('an anchor', () => {
    const cutAt = async body => (await readChapters({ chapters: pages(body), entries: [entry('B', 'chapter1.xhtml#b')] })).map(([, text]) => text);

    test.each([
        ['at the end of the paragraph before', '<p>one<a id="b"/></p><h2>The Bay</h2><p>two</p>'],
        ['inside the heading', '<p>one</p><h2>The <a id="b"/>Bay</h2><p>two</p>'],
        ['at the end of the heading', '<p>one</p><h2>The Bay<a id="b"/></h2><p>two</p>'],
        ['after a drop cap', '<p>one</p><p><b>T</b><a id="b"/>he <i>Bay</i></p><p>two</p>'],
        ['on a page number', '<p>one</p><p><span class="pagenum" id="b">9</span></p><h2>The Bay</h2><p>two</p>'],
        ['in a picture', '<p>one</p><svg><text id="b">x</text></svg><h2>The Bay</h2><p>two</p>']
    ])('%s starts the chapter at its first word', async (_, body) => {
        expect(await cutAt(body)).toEqual(['one', 'The Bay ¶ two']);
    });

    test('that does not exist leads to the top of its file', async () => {
        const entries = [entry('A', 'chapter1.xhtml#x'), entry('B', 'chapter2.xhtml#y'), entry('C', 'chapter2.xhtml#c')];

        expect(await readChapters({ chapters: pages('one', '<p>two</p><p id="c">three</p>'), entries }))
            .toEqual([['A', 'one'], ['B', 'two'], ['C', 'three']]);
    });

    test('shares a long paragraph with others', async () => {
        const entries = ['a', 'b'].map(id => entry(id, `chapter1.xhtml#${id}`));

        expect(await readChapters({ chapters: pages('<a id="a"/>one two <a id="b"/>three'), entries })).toEqual([['a', 'one two'], ['b', 'three']]);
    });
});

test('text before the first entry is a chapter, named by its opening heading if it has one', async () => {
    const opening = body => titlesOf({ chapters: [{ body }, { title: 'One', body: 'one' }] });

    expect(await opening('<h1>The Ferry</h1><h2>A novel</h2>')).toEqual(['The Ferry', 'One']);
    expect(await opening(`<p>${'For my aunt. '.repeat(20)}</p><h2>Thanks</h2>`)).toEqual(['', 'One']);
});

test('an entry with no words is no chapter, unless an unlisted file carries it on', async () => {
    const picture = '<img src="x.png"/><p>&nbsp;</p>';
    const chapters = [{ title: 'Cover', body: picture }, { title: 'One', body: picture }, { body: 'one' }, { title: 'Map', body: picture }];

    expect(await readChapters({ chapters })).toEqual([['One', 'one']]);
});

test('landmarks and page lists are not chapters', async () => {
    const nav = (type, title, href) => `<nav epub:type="${type}"><ol><li><span>Group</span><ol><li><a href="${href}">${title}</a></li></ol></li></ol></nav>`;
    const navs = nav('landmarks', 'Start', 'chapter2.xhtml') + nav('toc', 'All', 'chapter1.xhtml') + nav('page-list', '2', 'chapter2.xhtml');

    expect(await titlesOf({ files: { 'OEBPS/nav.xhtml': xhtml(navs) } })).toEqual(['All']);
});

test('the NCX stands in for a nav that leads nowhere', async () => {
    expect(await titlesOf({
        toc: 'ncx',
        entries: [entry('From the NCX', 'chapter1.xhtml')],
        manifest: '<item id="nav" href="nav.xhtml" media-type="application/xhtml+xml" properties="scripted nav"/>',
        files: { 'OEBPS/nav.xhtml': xhtml('<nav epub:type="toc"><ol><li><a href="gone.xhtml">Gone</a></li></ol></nav>') }
    })).toEqual(['From the NCX']);
});

test.each([
    ['no table', { toc: 'none' }],
    ['a missing table', { files: { 'OEBPS/nav.xhtml': null } }],
    ['a damaged table', { files: { 'OEBPS/nav.xhtml': noise(200) } }]
])('with %s, files and main headings start chapters', async (_, book) => {
    const chapters = pages('<h1>One</h1><h2>Subtitle</h2><p>a</p><h3>Scene</h3><h2>Two<br/>Bells</h2><p>b</p>', '<p>c</p>', '<h4>Four</h4>');

    expect(await readChapters({ chapters, ...book }))
        .toEqual([['One', 'One ¶ Subtitle ¶ a ¶ Scene'], ['Two Bells', 'Two Bells ¶ b'], ['', 'c'], ['Four', 'Four']]);
});
