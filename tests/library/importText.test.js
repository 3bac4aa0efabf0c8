import { importText, importTextFile, isBareLink, MAX_TEXT_CHARACTERS } from '../../includes/library/importText.js';
import { openBody } from '../../includes/text/body.js';

const refusal = code => ({ name: 'ImportRefusal', code });
const titleOf = async text => (await importText(text)).title;

describe('shared text', () => {
    test('becomes one untitled chapter, named by its first six words', async () => {
        const { stored, ...draft } = await importText('\n Buy rope—thick rope,\n\nand some tar today.');

        expect(draft).toEqual({ title: 'Buy rope—thick rope, and some', author: null, kind: 'note', origin: 'shared', wordCount: 8 });
        expect(openBody(stored).chapters).toEqual([{ index: 0, title: '', startWord: 0, endWord: 8 }]);
    });

    test.each([[1, 'note'], [300, 'note'], [301, 'article']])('of %d words is a(n) %s', async (count, kind) => {
        expect(await importText('word '.repeat(count))).toMatchObject({ kind, wordCount: count });
    });

    test('gets a title of at most 100 whole characters', async () => {
        expect(await titleOf('x'.repeat(100))).toBe('x'.repeat(100));
        expect(await titleOf('x'.repeat(5000))).toBe(`${'x'.repeat(99)}…`);
        expect(await titleOf('😀'.repeat(101))).toBe(`${'😀'.repeat(99)}…`);
    });

    test.each(['', ' \r\n\t\xA0', '\uFEFF\u200B \u200D'])('%j is refused as having no words', async text => {
        await expect(importText(text)).rejects.toMatchObject(refusal('noWords'));
    });

    test('may have 2,000,000 characters, an emoji counting as one', async () => {
        expect((await importText(`😀${'x'.repeat(MAX_TEXT_CHARACTERS - 1)}`)).wordCount).toBe(1);
    });

    test('with one more is refused before any work', async () => {
        const onProgress = jest.fn();

        await expect(importText('x'.repeat(MAX_TEXT_CHARACTERS + 1), { onProgress })).rejects.toMatchObject(refusal('textTooLong'));
        expect(onProgress).not.toHaveBeenCalled();
    });

    test('waits for each report of progress, and stops when one fails', async () => {
        const events = [];

        async function onProgress() {
            events.push('called');
            await new Promise(resolve => setImmediate(resolve));

            if (events.push('settled') === 4) {
                throw new Error('cancelled');
            }
        }

        await expect(importText('word '.repeat(5000), { onProgress })).rejects.toThrow('cancelled');
        expect(events).toEqual(['called', 'settled', 'called', 'settled']);
    });

    test.each([
        [null, 'It rained all day.'],
        [null, 'The word 雨 means rain.'],
        [null, '12 345'],
        ['he', 'ירד גשם כל היום'],
        ['ja', '今日は雨です。'],
        ['zh', '今天下雨。'],
        ['ko', '비가 온다.'],
        ['el', 'Βρέχει σήμερα.'],
        ['th', 'ฝนตก'],
        ['ar', 'هذا كتاب جميل'],
        ['fa', 'این یک کتاب است'],
        ['ru', 'Объявили, что шёл дождь.'],
        ['uk', 'Сьогодні дощ.'],
        ['hi', 'बारिश हुई।']
    ])('has the language %s when it reads %s', async (language, text) => {
        expect(openBody((await importText(text)).stored).language).toBe(language);
    });
});

describe('a link', () => {
    test('is bare only with nothing else beside it', () => {
        expect([' https://example.org/a?b=c\n', 'HTTP://example.org', 'www.example.org'].map(isBareLink)).toEqual([true, true, true]);
        expect(['Read https://example.org', 'https://example.org is good', 'Hello', ''].some(isBareLink)).toBe(false);
    });

    test('can still be imported', async () => {
        expect((await importText('https://example.org')).wordCount).toBe(1);
    });
});

describe('a text file', () => {
    const TEXT = 'Un café, s’il vous plaît.\nMerci.\n\nFin.';

    test('gives the same draft with a byte-order mark, CRLF and a stray NUL', async () => {
        expect(await importTextFile(Buffer.from(`\uFEFF${TEXT.replace(/\n/g, '\r\n')}\0`))).toEqual(await importText(TEXT));
    });

    test.each([
        ['Latin-1', Buffer.from('Un café noir', 'latin1')],
        ['UTF-16', Buffer.from('\uFEFFBlack coffee', 'utf16le')],
        ['UTF-16 without a byte-order mark', Buffer.from('Black coffee', 'utf16le')],
        ['big-endian Cyrillic UTF-16', Buffer.from('Дай мне кофе', 'utf16le').swap16()]
    ])('in %s is refused', async (_, bytes) => {
        await expect(importTextFile(bytes)).rejects.toMatchObject(refusal('notUtf8'));
    });

    test('too big to be within the limit is refused without being decoded', async () => {
        await expect(importTextFile(new Uint8Array(9000000).fill(0xFF))).rejects.toMatchObject(refusal('textTooLong'));
    });
});
