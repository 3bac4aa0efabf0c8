import { paragraphsOf } from '../../scripts/library/plainText.js';
import { titleCase } from '../../scripts/library/titles.js';

describe('Gutenberg markup', () => {
    test.each([
        ['italics, across lines too', 'She was _very\nlate_ indeed.', ['She was very\nlate indeed.']],
        ['indents and doubled spaces', '   Rain fell.  It stopped. \n\tSun.', ['Rain fell. It stopped.\nSun.']],
        ['a picture', 'One.\n\n[Illustration]\n\nTwo.\n\n[Picture: a kite]', ['One.', 'Two.']],
        ['a caption with its own brackets', 'One.\n\n[Illustration:\n\n“Look”\n\n[_Copyright._]]\n\nTwo.', ['One.', 'Two.']],
        ['a picture inside a sentence', 'He took the\n\n[Illustration: A bus]\n\nlast bus.', ['He took the last bus.']],
        ['a picture round a heading', '[Illustration: A KITE\n\n\nChapter I.]\n\nWind rose.', ['Chapter I.', 'Wind rose.']],
        ['scene breaks', 'One.\n\n  *   *   *\n\nTwo.\n----------\nThree.', ['One.', 'Two.', 'Three.']],
        ['footnote marks', 'It sank.” *\n\n*It was raised later.', ['It sank.”', 'It was raised later.']],
        ['a footnote tag', 'It sloped. [Footnote: Or\nnot.] We slid.', ['It sloped. (Or\nnot.) We slid.']],
        ['an editor\'s note round verse', '[later editions continued as follows\n  The tide came in.]', ['The tide came in.']],
        ['a mistyped parenthesis', 'A jar [‘empty,’ she said) stood there. [sic]', ['A jar (‘empty,’ she said) stood there. [sic]']],
        ['typesetting hints', '/* NIND “Dear Tom, */', ['“Dear Tom,']],
        ['hyphens for dashes', 'A well-fed cat--in ----shire, in 18__.', ['A well-fed cat—in ——shire, in 18—.']],
        ['marks that stand alone', '“ ‘Wait -- it is £ 4 . . . or so.’ ”', ['“‘Wait— it is £4... or so.’”']],
        ['a licence straight after the last line', 'Done.\n*** END OF THE PROJECT GUTENBERG EBOOK 1 ***\nTerms.', ['Done.']]
    ])('is cleared of %s', (name, source, paragraphs) => {
        expect(paragraphsOf(source)).toEqual(paragraphs);
    });

    test('keeps the author\'s own brackets', () => {
        expect(paragraphsOf('Buy eggs [struck out] milk (fresh).')).toEqual(['Buy eggs [struck out] milk (fresh).']);
    });

    test.each(['\r\n', '\r'])('reads the same with %j line ends', end => {
        const source = 'One\ntwo.\n \n* * *\n\nThree.\n';

        expect(paragraphsOf(source.replaceAll('\n', end))).toEqual(['One\ntwo.', 'Three.']);
    });
});

test.each([
    ['THE OTTER AND THE MILL-WHEEL.', 'The Otter and the Mill-Wheel'],
    ['DR. PIKE’S RETURN: THE WAY IN', 'Dr. Pike\'s Return: The Way In'],
    ['“bread-and-butter”—a tale', '“Bread-and-Butter”—A Tale']
])('the heading %s is titled %s', (heading, title) => {
    expect(titleCase(heading)).toBe(title);
});
