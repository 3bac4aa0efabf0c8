import fc from 'fast-check';

import { MAX_UNPACKED_BYTES } from '../../../includes/library/epub/archive.js';
import { importEpub, MAX_EPUB_BYTES } from '../../../includes/library/epub/importEpub.js';
import { MAX_DEPTH } from '../../../includes/library/epub/markup.js';
import { ImportRefusal } from '../../../includes/library/ImportRefusal.js';
import { openBody } from '../../../includes/text/body.js';
import { buildEncryptedEpub, buildEpub, CIPHERS, encryptionList, epubFiles, noise, xhtml } from '../../support/buildEpub.js';
import { importBook, readBook, refusal } from './reading.js';

const PACKAGE = 'OEBPS/content.opf';
const SECOND = 'OEBPS/chapter2.xhtml';
const doublingEntities = Array.from({ length: 40 }, (_, level) => `<!ENTITY e${level + 1} "&e${level};&e${level};">`).join('');
const withSecond = content => ({ files: { [SECOND]: content } });

/** Rewrites the unpacked size that a zip's directory gives for a file. */
function declareSize(bytes, path, size) {
    const zip = Buffer.from(bytes);

    zip.writeUInt32LE(size, zip.lastIndexOf(path) - 22);

    return zip;
}

/** Rewrites a zip's ending in zip64 form, with `extra` bytes in its end record. */
function asZip64(bytes, extra = []) {
    const end = Buffer.from(bytes.slice(-22));
    const record = Buffer.concat([Buffer.from('PK\x06\x06'), Buffer.alloc(52), Buffer.from(extra)]);
    const locator = Buffer.concat([Buffer.from('PK\x06\x07'), Buffer.alloc(16)]);

    record.writeUInt32LE(record.length - 12, 4);
    end.copy(record, 32, 10, 12);
    end.copy(record, 40, 12, 16);
    end.copy(record, 48, 16, 20);
    locator.writeUInt32LE(bytes.length - 22, 8);

    return Buffer.concat([bytes.slice(0, -22), record, locator, end.fill(0xFF, 8, 20)]);
}

const draftOrRefusal = bytes => importEpub(bytes).catch(error => error instanceof ImportRefusal ? null : Promise.reject(error));

describe('protected or damaged', () => {
    test.each([
        ['a chapter listed as encrypted', { files: { 'META-INF/encryption.xml': encryptionList(CIPHERS.aes, ['OEBPS/chapter%32.xhtml']) } }],
        ['a chapter obfuscated like a font', { files: { 'META-INF/encryption.xml': encryptionList(CIPHERS.idpfFont, [SECOND]) } }],
        ['ciphertext that is not listed', withSecond(noise(4000))],
        ['ciphertext in base64', withSecond(Buffer.from(noise(4000)).toString('base64'))],
        ['a missing chapter', withSecond(null)],
        ['an empty chapter file', withSecond('')],
        ['a spine item that is not in the manifest', { spine: '<itemref idref="chapter1"/><itemref idref="gone"/>' }],
        ['a spine item that is not text and falls back to itself', {
            manifest: '<item id="a" href="a.pdf" media-type="application/pdf" fallback="a"/>',
            spine: '<itemref idref="chapter1"/><itemref idref="a"/>'
        }],
        ['a comment that swallows a chapter', withSecond(xhtml('<p>one</p><!-- <p>two</p>'))],
        ['a script that swallows a chapter', withSecond(xhtml('<script><p>two</p>'))],
        ['a lost quote that swallows a paragraph', withSecond(xhtml('<p class="a>one</p><p class="b">two</p>'))],
        ['a bare less-than sign that swallows a sentence', withSecond(xhtml('<p>If a<b then we sink.</p><p>two</p>'))],
        ['a chapter that breaks off inside a tag', withSecond('<html><body><p>one</p><p cla')],
        ['a chapter that breaks off in its text', withSecond('<html><body><p>one</p><p>tw')],
        ['entities that multiply', withSecond(`<!DOCTYPE html [<!ENTITY e0 "ha">${doublingEntities}]><html>&e40;</html>`)],
        ['nesting past all reason', withSecond(xhtml('<b>'.repeat(MAX_DEPTH)))],
        ['no container', { files: { 'META-INF/container.xml': null } }],
        ['a container that names nothing', { files: { 'META-INF/container.xml': '<container/>' } }],
        ['no package', { files: { [PACKAGE]: null } }],
        ['a package that breaks off', { files: { [PACKAGE]: epubFiles()[PACKAGE].split('<itemref idref="chapter2"')[0] } }],
        ['a spine item that swallows the next', { spine: '<itemref idref="chapter1" <itemref idref="chapter2"/>' }],
        ['an empty spine', { spine: '' }],
        ['only pictures', { chapters: [{ title: 'Plates', body: '<img src="a.png" alt="A gull"/><p>&nbsp;</p>' }] }]
    ])('%s', async (_, book) => {
        await expect(importBook(book)).rejects.toMatchObject(refusal('unreadable'));
    });

    test('a book under DRM, an empty file, noise and a truncated zip', async () => {
        const whole = await buildEpub();
        const truncated = [whole.slice(0, whole.length / 2), whole.slice(0, -10)];

        for (const bytes of [await buildEncryptedEpub(), new Uint8Array(0), noise(5000), ...truncated]) {
            await expect(importEpub(bytes)).rejects.toMatchObject(refusal('unreadable'));
        }
    });

    test('a changed letter that only the checksum shows', async () => {
        const zip = Buffer.from(await buildEpub({ compression: 'STORE' }));

        zip.write('b', zip.indexOf('goats'));
        await expect(importEpub(zip)).rejects.toMatchObject(refusal('unreadable'));
    });

    test('a zip64 end record that points back into itself, though a plain one opens', async () => {
        const whole = await buildEpub();

        await expect(importEpub(asZip64(whole, [0, 0, 0xFA, 0xFF, 0xFF, 0xFF]))).rejects.toMatchObject(refusal('unreadable'));
        expect((await importEpub(asZip64(whole))).wordCount).toBe(22);
    });

    test('a file of another size than the zip says', async () => {
        await expect(importEpub(declareSize(await buildEpub(), SECOND, 100))).rejects.toMatchObject(refusal('unreadable'));
    });
});

describe('other encodings', () => {
    const page = (encoding, text) => xhtml(text).replace('UTF-8', encoding);
    const utf16 = text => Buffer.from(text, 'utf16le');

    test.each([
        ['UTF-16, little-endian', utf16(`\uFEFF${page('UTF-16', 'café')}`)],
        ['UTF-16, big-endian', utf16(`\uFEFF${page('UTF-16', 'café')}`).swap16()],
        ['UTF-16 with no byte-order mark', utf16(page('UTF-16', 'tea'))],
        ['Latin-1', Buffer.from(page('ISO-8859-1', 'café au lait'), 'latin1')],
        ['Latin-1 that claims to be UTF-8', Buffer.from(page('UTF-8', 'café au lait'), 'latin1')],
        ['ISO-2022-JP', page('ISO-2022-JP', '\x1B$B;3\x1B(B')]
    ])('%s is refused with its cause', async (_, content) => {
        await expect(importBook(withSecond(content))).rejects.toMatchObject(refusal('epubNotUtf8'));
    });

    test('UTF-8 opens whatever it claims to be', async () => {
        expect(await readBook(withSecond(page('ISO-8859-1', 'café')))).toMatch(/ ¶ café$/);
    });

    test('characters that straddle two chunks of a large file are whole', async () => {
        const text = 'é🐟ж '.repeat(20000).trim();

        expect(await readBook({ chapters: [{ body: text }] })).toBe(text);
    });
});

describe('limits', () => {
    test('a file over 25 MB is refused unread', async () => {
        await expect(importEpub(new Uint8Array(MAX_EPUB_BYTES + 1))).rejects.toMatchObject(refusal('epubTooLarge'));
    });

    test('a file of exactly 25 MB opens', async () => {
        const withPicture = length => buildEpub({ compression: 'STORE', files: { 'OEBPS/a.png': new Uint8Array(length) } });
        const bytes = await withPicture(MAX_EPUB_BYTES - (await withPicture(0)).length);

        expect(bytes).toHaveLength(MAX_EPUB_BYTES);
        expect((await importEpub(bytes)).wordCount).toBe(22);
    });

    test('pages that together declare too much are refused before any is unpacked', async () => {
        const half = MAX_UNPACKED_BYTES / 2;
        const bytes = declareSize(declareSize(await buildEpub(), SECOND, half), 'OEBPS/chapter1.xhtml', half);

        await expect(importEpub(bytes)).rejects.toMatchObject(refusal('epubTextTooLarge'));
    });

    test('a size too large for a signed integer is still too large', async () => {
        await expect(importEpub(declareSize(await buildEpub(), SECOND, 3e9))).rejects.toMatchObject(refusal('epubTextTooLarge'));
    });

    test('a page that unpacks past the limit is refused, whatever size it declares', async () => {
        const bytes = await buildEpub(withSecond(new Uint8Array(MAX_UNPACKED_BYTES + 1).fill(32)));

        await expect(importEpub(bytes)).rejects.toMatchObject(refusal('epubTextTooLarge'));
        await expect(importEpub(declareSize(bytes, SECOND, 1000))).rejects.toMatchObject(refusal('epubTextTooLarge'));
    });
});

describe('random damage', () => {
    const edits = value => fc.array(fc.tuple(fc.nat(), value), { minLength: 1, maxLength: 4 });

    test.each(['DEFLATE', 'STORE'])('to a zip (%s) gives the same words or a refusal', async compression => {
        const whole = await buildEpub({ compression });
        const wordsOf = draft => openBody(draft.stored).slice(0, draft.wordCount);
        const words = wordsOf(await importEpub(whole));

        await fc.assert(fc.asyncProperty(edits(fc.nat(255)), async changes => {
            const bytes = whole.slice();

            changes.forEach(([at, byte]) => bytes[at % bytes.length] = byte);

            const draft = await draftOrRefusal(bytes);

            expect(draft ? wordsOf(draft) : words).toBe(words);
        }));
    });

    test.each(['nav', 'ncx', 'none'])('to the markup (%s) gives a sound draft or a refusal', async toc => {
        const files = Object.entries(epubFiles({ toc }));
        const scraps = fc.constantFrom(
            ...'< > </ /> " \' & &#0; &#xD800; % # ../ = <!-- <![CDATA[ ]]> <? \0 [ ] 1 <br> <pre> <svg> </svg> <rt> </ruby> <h2> </h2> </p>'.split(' '),
            ...['<sup>', '</sup>', '<a href="#a">', '</a>', '<a id="a"/>', '<img alt="T"/>', '<p hidden>', '<nav>', '</nav>', '<li>', '<title>', '']
        );

        await fc.assert(fc.asyncProperty(edits(fc.tuple(fc.nat(), fc.nat(12), scraps)), async changes => {
            const damaged = Object.fromEntries(files);

            for (const [file, [place, removed, scrap]] of changes) {
                const [path] = files[file % files.length];
                const at = place % (damaged[path].length + 1);

                damaged[path] = damaged[path].slice(0, at) + scrap + damaged[path].slice(at + removed);
            }

            const draft = await draftOrRefusal(await buildEpub({ toc, compression: 'STORE', files: damaged }));

            expect(draft && openBody(draft.stored).wordCount).toBe(draft && draft.wordCount);
        }));
    });
});
