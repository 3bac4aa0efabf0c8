import { bodyOf, indexesOf, wordsOf } from './read.js';

const cut = text => wordsOf(text).join('|');
const paragraphsOf = text => indexesOf(bodyOf(text)).filter(bodyOf(text).startsParagraph);

describe('white space', () => {
    test('splits words and keeps their punctuation', () => {
        expect(cut('  “Well,   then”\t(she said) — go!  ')).toBe('“Well,|then”|(she|said)|—|go!');
    });

    test.each([...'\xA0\u1680\u2002\u2009\u202F\u205F\u3000\v\f\x85\u2028'])('includes %j', space => {
        expect(cut(`one${space}two ${space} three${space}`)).toBe('one|two|three');
        expect(paragraphsOf(`one${space}two`)).toEqual([0]);
    });

    test.each(['\n', '\r\n', '\r', '\x85', '\u2028'])('makes a paragraph of two line ends %j, not of one', end => {
        expect(paragraphsOf(`one${end}two${end}${end}three${end}${end}${end}four${end}`)).toEqual([0, 2, 3]);
    });

    test.each(['\n \t\n', '\r\n\xA0\r\n', '\n\u200B\n', '\n\u200C \u034F\n', '\u2029'])('takes %j for a paragraph break', gap => {
        expect(paragraphsOf(`one${gap}two`)).toEqual([0, 1]);
    });

    test('gives a long text the same body with any line ends', () => {
        const text = 'The tide came in,\nand the boats—all six—rose.\nNobody\nwatched\n'.repeat(3000);
        const plain = bodyOf(text);

        for (const end of ['\r\n', '\r']) {
            const body = bodyOf(text.replace(/\n/g, end));

            expect(indexesOf(body).filter(body.startsParagraph)).toEqual([0]);
            expect(body.slice(0, body.wordCount) === plain.slice(0, plain.wordCount)).toBe(true);
        }
    });
});

describe('characters', () => {
    test('soft hyphens, byte-order marks, word joiners, direction marks and controls go', () => {
        expect(cut('\uFEFFhar\xADbour no\u2060w \u200Fשלום\u200E \u202Bbell\x07\u202C a\0b\bc wi\u200Bde')).toBe('harbour|now|שלום|bell|abc|wide');
    });

    test('a terminal colour code goes whole', () => {
        expect(cut('all \x1B[1;32mpassed\x1B[0m. [0m')).toBe('all|passed.|[0m');
    });

    test('a token that draws nothing is not a word', () => {
        expect(cut('one \u200D \uFE0F \u3164 \u2800 \xAD \uFFFC two')).toBe('one|two');
    });

    test.each(['👩‍👩‍👧‍👦', '🏴󠁧󠁢󠁳󠁣󠁴󠁿', '1️⃣', '👍🏽', 'می\u200Cخواهم', 'क्\u200Dष', 'cafe\u0301', '𝒜𝒷𝒸'])('%s stays as it is', word => {
        expect(wordsOf(`a ${word} b`)).toEqual(['a', word, 'b']);
    });

    test('half a surrogate pair goes, and its neighbours stay', () => {
        expect(cut('a\uDC00b c\uD83D 😀\uDE00')).toBe('ab|c|😀');
    });
});

describe('dashes', () => {
    test.each([
        ['harbour—silent', 'harbour—|silent'],
        ['Leeds–York', 'Leeds–|York'],
        ['well---no', 'well---|no'],
        ['said—“Go', 'said—|“Go'],
        ['“but—”—he', '“but—”—|he'],
        ['ship,—and', 'ship,—|and'],
        ['1851—a', '1851—|a'],
        ['sea\u2060—sky', 'sea—|sky'],
        ['море—небо', 'море—|небо'],
        ['here—https://example.org/a--b', 'here—|https://example.org/a--b']
    ])('break %s', (token, words) => {
        expect(cut(token)).toBe(words);
    });

    test.each([
        'mother-in-law',
        '1914–18',
        '10--20',
        '$5–$10',
        '9am–5pm',
        '—Yes',
        'wait—”',
        '--force',
        '------',
        'B——’s',
        'https://example.org/wiki/Bose–Einstein',
        'www.example.org/a--b',
        'example.org/a--b',
        'ann--lee@example.org'
    ])('leave %s whole', token => {
        expect(wordsOf(token)).toEqual([token]);
    });

    test('rejoin without a space', () => {
        const body = bodyOf('The harbour—silent, grey-- slept.');

        expect(indexesOf(body).map(body.isJoined)).toEqual([false, false, true, false, false]);
        expect(body.slice(0, 5)).toBe('The harbour—silent, grey-- slept.');
        expect(body.slice(2, 4)).toBe('silent, grey--');
    });
});

describe('Chinese and Japanese', () => {
    test.each([
        ['他说：“明天再来吧。”', '他说：|“明天|再来吧。”'],
        ['我们用iPhone拍照', '我们用|iPhone|拍照'],
        ['第3章在2024年写成', '第3|章在|2024|年写成'],
        ['买了iPad，Kindle', '买了|iPad，|Kindle'],
        ['请看https://example.org/wiki/中国历史，然后回答', '请看|https://example.org/wiki/中国历史，|然后|回答'],
        ['请看https://example.org了解详情', '请看|https://example.org|了解|详情'],
        ['私は毎朝、駅まで歩きます。', '私は|毎朝、|駅まで|歩きます。'],
        ['天気はまだ悪い', '天気は|まだ|悪い'],
        ['𠮷𠮷𠮷𠮷', '𠮷𠮷|𠮷𠮷'],
        ['今天很好👩‍👩‍👧明天再见', '今天|很好👩‍👩‍👧|明天|再见']
    ])('cut %s into runs', (text, words) => {
        expect(cut(text)).toBe(words);
        expect(bodyOf(text).slice(0, Infinity)).toBe(text);
    });

    test.each(['山', 'あ', 'カ', 'か\u3099', 'ー'])('give runs of two to four for any number of %s', character => {
        for (let count = 2; count < 20; count++) {
            const sizes = wordsOf(character.repeat(count)).map(run => run.length / character.length);

            expect(sizes.filter(size => ![2, 3, 4].includes(size))).toEqual([]);
        }
    });

    test('do not start a run with a small kana or a long vowel mark', () => {
        expect(wordsOf('コンピューターゲームセンター').filter(run => /^[ューン]/.test(run))).toEqual([]);
    });

    test('leave Korean to its spaces, and Thai to its zero-width spaces', () => {
        expect(cut('오늘은 도서관에서')).toBe('오늘은|도서관에서');
        expect(cut('ฉัน\u200Bอ่าน\u200Bหนังสือ')).toBe('ฉัน|อ่าน|หนังสือ');
    });
});

describe('extreme input', () => {
    test.each(['a', '.', '—', '”', ']', 'a-', 'a.', '\u0301'])('two million characters of %j are one word', unit => {
        const text = unit.repeat(2000000 / unit.length);
        const body = bodyOf(text);

        expect(body.wordCount).toBe(1);
        expect(body.word(0) === text).toBe(true);
    });

    test('a 2,000-character token stays whole among other words', () => {
        const link = `https://example.org/${'ab--c/'.repeat(330)}`;

        expect(wordsOf(`See ${link} today.`)).toEqual(['See', link, 'today.']);
    });
});
