import { openBody } from '../../../includes/text/body.js';
import { CIPHERS, encryptionList, epubFiles, noise, xhtml } from '../../support/buildEpub.js';
import { importBook, readBook } from './reading.js';

const chapters = ['one', 'two', 'three'].map(body => ({ body }));
const spineOf = (...ids) => ids.map(id => `<itemref idref="${id}"/>`).join('');

describe('the draft', () => {
    test('is a book with its title, author and word count', async () => {
        expect(await importBook()).toMatchObject({ title: 'The Ferry', author: 'Ada Marsh', kind: 'book', origin: 'epub', wordCount: 22 });
    });

    test('takes the first title and author that say something', async () => {
        const book = { title: ' </dc:title><dc:title>Salt &amp;\n  Tar</dc:title><dc:title>Subtitle', author: 'Ada</dc:creator><dc:creator>Bo' };

        expect(await importBook(book)).toMatchObject({ title: 'Salt & Tar', author: 'Ada' });
    });

    test('falls back to the file name, and to no author', async () => {
        expect(await importBook({ title: null, author: null }, { fileName: 'Vol. 2.EPUB' })).toMatchObject({ title: 'Vol. 2', author: null });
    });

    test('cuts an endless title short between characters', async () => {
        expect((await importBook({ title: `a${'🐟'.repeat(5000)}` })).title).toBe(`a${'🐟'.repeat(149)}`);
    });

    test.each([['zh-Hant', 'zh-Hant'], [' en_GB ', 'en-GB'], ['UND', null], ['Plain English', null], [null, null]])(
        'passes the language %p on as %p',
        async (language, tag) => {
            expect(openBody((await importBook({ language })).stored).language).toBe(tag);
        }
    );
});

describe('the spine', () => {
    test('sets the order', async () => {
        expect(await readBook({ chapters, spine: spineOf('chapter3', 'chapter1', 'chapter2') })).toBe('three ¶ one ¶ two');
    });

    test('leaves out non-linear items, even missing ones', async () => {
        const book = { chapters: [{ body: 'one' }, { body: 'aside', linear: 'no' }], files: { 'OEBPS/chapter2.xhtml': null } };

        expect(await readBook(book)).toBe('one');
    });

    test('follows fallbacks and passes over pictures', async () => {
        const manifest = `<item id="data" href="a.json" media-type="application/json" fallback="art"/>
            <item id="art" href="a.svg" media-type="image/svg+xml" fallback="chapter2"/><item id="plate" href="a.png" media-type="image/png"/>`;

        expect(await readBook({ chapters, manifest, spine: spineOf('chapter1', 'plate', 'data') })).toBe('one ¶ two');
    });

    test('may hold DTBook, or XHTML under the wrong type', async () => {
        expect(await readBook({
            manifest: '<item id="a" href="a.xml" media-type="application/x-dtbook+xml"/><item id="b" href="b.html" media-type="text/xml"/>',
            spine: spineOf('a', 'b'),
            files: { 'OEBPS/a.xml': '<dtbook><doctitle>one</doctitle><pagenum>4</pagenum><line>two</line></dtbook>', 'OEBPS/b.html': xhtml('three') }
        })).toBe('one ¶ two ¶ three');
    });
});

test.each([
    ['a%20b%26c.xhtml', 'OEBPS/a b&c.xhtml'],
    ['a%20b.xhtml', 'OEBPS/a%20b.xhtml'],
    ['100%.xhtml', 'OEBPS/100%.xhtml'],
    ['../Text/./a.xhtml', 'Text/a.xhtml'],
    ['/Text/a.xhtml', 'Text/a.xhtml'],
    ['text/a.xhtml', 'OEBPS/Text/A.xhtml'],
    ['text/a.xhtml', 'OEBPS\\text\\a.xhtml'],
    ['caf\u00E9.xhtml', 'OEBPS/cafe\u0301.xhtml']
])('the link %s finds the file %s', async (href, path) => {
    expect(await readBook({ chapters: [{ href, body: '' }], files: { [`OEBPS/${href}`]: null, [path]: xhtml('found') } })).toBe('found');
});

test('files whose names differ only in case stay apart', async () => {
    expect(await readBook({ chapters: [{ href: 'a.xhtml', body: 'one' }, { href: 'A.xhtml', body: 'two' }] })).toBe('one ¶ two');
});

test('a package with prefixed elements and no mimetype file opens', async () => {
    const prefixed = epubFiles({ chapters })['OEBPS/content.opf'].replace(/<(\/?)(package|metadata|manifest|item|spine)/g, '<$1opf:$2');

    expect(await readBook({ chapters, files: { mimetype: null, 'OEBPS/content.opf': prefixed } })).toBe('one ¶ two ¶ three');
});

test.each(['idpfFont', 'adobeFont'])('a book with an obfuscated font opens: %s', async cipher => {
    const files = { 'META-INF/encryption.xml': encryptionList(CIPHERS[cipher], ['OEBPS/font.otf']), 'OEBPS/font.otf': noise(2000) };

    expect(await readBook({ chapters, files })).toBe('one ¶ two ¶ three');
});

describe('progress', () => {
    const oneFile = { chapters: [{ body: Array.from({ length: 20000 }, (_, number) => `<p>Wave ${number * 7919} broke.</p>`).join('') }] };

    test('rises in small steps through a one-file book, and each report is awaited', async () => {
        const fractions = [];
        let waiting = 0;
        let mostWaiting = 0;

        await importBook(oneFile, {
            async onProgress(fraction) {
                fractions.push(fraction);
                mostWaiting = Math.max(mostWaiting, ++waiting);
                await new Promise(resolve => setImmediate(resolve));
                waiting -= 1;
            }
        });

        const rises = [...fractions, 1].map((fraction, index) => fraction - (fractions[index - 1] ?? 0));

        expect(Math.min(...rises)).toBeGreaterThanOrEqual(0);
        expect(Math.max(...rises)).toBeLessThan(0.05);
        expect(mostWaiting).toBe(1);
    });

    test('stops the import with the caller\'s own error, at whichever report it is thrown', async () => {
        const stop = new Error('stop');
        let reports = 0;

        await importBook({}, { onProgress: () => reports++ });

        for (let last = 0; last < reports; last++) {
            let left = last;

            await expect(importBook({}, { onProgress: () => left-- === 0 && Promise.reject(stop) })).rejects.toBe(stop);
        }
    });
});
