import { sentencesOf } from './read.js';

// Each case is a text with | where a sentence ends; a space beside it is part of the text.
function expectSentences(marked) {
    expect(sentencesOf(marked.replace(/\|/g, ''))).toEqual(marked.split('|').map(sentence => sentence.trim().replace(/\s+/g, ' ')));
}

const cases = (name, texts) => test.each(texts)(`${name}: %j`, expectSentences);

cases('a stop ends a sentence', [
    'It rained.| We stayed in!| Did you?| Well…| Nobody came...| 40 had promised.',
    'Really?!| Yes.',
    'He waited . . .| Nothing came.',
    'The ship sank!—|Nobody saw it.',
    'Mail ann@example.org.| She answers.'
]);

cases('a stop is found through what closes it', [
    '“Go home.”| He went.| (It was late.)| ‘“Why?”’| _Nobody knew._| Good.',
    'It fell in 1204.[3]| It rose again. [4]| Then it fell.',
    'We won!🎉| So good! 😀| See you! :)| Bye.'
]);

cases('a paragraph break ends a sentence and a line break does not', [
    'Chapter One|\n\nit was dark\nAnd cold',
    'Ask Mr.|\n\nPike'
]);

cases('an abbreviation, an initial or a decimal does not end one', [
    'Prof. Oram met Capt. J. R. Pike at Mt. Cook on Jan. 5 with ex-Gov. Hale.',
    'Bring fruit, e.g. Bramleys, approx. 2.5 lbs. each.',
    'See fig. 3, vol. II, pp. 4–9 and No. 7 (Oram et al. 2019).',
    'The U.S. Navy left St. Ives at 5 p.m. Monday.',
    'A tower by I. M. Pei stood 10 min. away.',
    'El Sr. García y la Dra. Ruiz llegaron.',
    'Er kam am 3. Oktober, z.B. im 19. Jahrhundert.',
    'А. С. Пушкин жил на ул. Мойки.',
    'डॉ. शर्मा आए।'
]);

cases('an abbreviation can be the last word', [
    'She moved to the U.K.| Then she left.',
    'He lives on Hill St.| It is steep.',
    'Bring pens, ink, etc.| Paper is provided.',
    '“Call at 5 p.m.”| Tom nodded.'
]);

cases('a word that only looks like an abbreviation ends one', [
    'He said no.| Tom left.',
    '“Well,” said I.| Holmes smiled.',
    'Thanks, Ed.| Tom says it is 30 °C.| Water helps.',
    'I am 25.| Tom is older.',
    'It ran at 90 km/h.| Tom gasped.'
]);

cases('speech runs on into who said it', [
    '“Who?” she asked.| “Me!” cried Tom.',
    '“Who?” Alice asked.| “Stop!” Mr. Pike shouted.| “Why?” I said.',
    '“Who?”| Alice turned.| “Go!”| He said it twice.| “Now!”| Tom said nothing.',
    'Oh! how cold it was… and how dark.',
    'He came (at last!) and sat (?) Down.',
    '„Wer?“ fragte sie.| »Ich!«| Er lachte.',
    '—¿Quién? —preguntó ella.| ¡Nadie!| ¿Seguro?',
    '« Qui est là ? » demanda-t-elle.| « Moi ! »| Il entra.| — Bonjour !',
    '「行こう！」と彼は言った。|雨だった。'
]);

cases('typing without capitals still has sentences', [
    'got home late.| so did i.| are you up?| call dr. oram at 5 p.m. today!| ok',
    'We got there late.| then it rained.'
]);

cases('other scripts have their own stops', [
    'هل أنت هنا؟| نعم.| شكرا',
    'אתה כאן?| כן.| תודה',
    'बारिश हुई।| हम घर पर रहे।',
    'Πού είσαι;| Εδώ.| Έλα',
    'Անձրև է։| Մենք տանն ենք։',
    'წვიმს.| ჩვენ სახლში ვართ.',
    '비가 온다.| 네.| 집에 있자.',
    '他问：“谁？”|没人回答！|好。|OK'
]);

cases('list items are sentences', [
    'Steps:| 1. Boil water| 2. Add tea| 3. Wait',
    'a) one thing| b) another',
    'Bring| • rope| •matches',
    'IV. The Storm'
]);

describe('a run without an end', () => {
    const run = (count, changes = {}) => Array.from({ length: count }, (_, index) => changes[index] ?? 'on ').join('');
    const lengths = text => sentencesOf(text).map(sentence => sentence.split(' ').length);

    test('stays whole up to 150 words', () => {
        expect(lengths(run(150, { 70: 'on, ' }))).toEqual([150]);
    });

    test('is broken after its last clause mark, however it is wrapped', () => {
        expect(lengths(run(151, { 30: 'on; ', 99: 'on, ' }))).toEqual([100, 51]);
        expect(lengths(run(151, { 99: 'on, ', 120: 'on\n' }))).toEqual([100, 51]);
    });

    test('is broken at its last line break when it has no clause mark', () => {
        expect(lengths(run(200, { 30: 'on\n', 119: 'on\n' }))).toEqual([120, 80]);
    });

    test('is broken every 150 words when it has neither', () => {
        expect(lengths(run(400))).toEqual([150, 150, 100]);
    });
});
