import fc from 'fast-check';

import { walkMarkup } from '../../../includes/library/epub/markup.js';
import { createPageVisitor } from '../../../includes/library/epub/pageVisitor.js';
import { createTextFlow } from '../../../includes/library/epub/textFlow.js';
import { runSteps } from '../../../includes/library/runSteps.js';
import { xhtml } from '../../support/buildEpub.js';
import { readBook, readPage } from './reading.js';

function reads(cases) {
    test.each(cases)('%s', async (_, markup, text) => {
        expect(await readPage(markup)).toBe(text);
    });
}

const readFile = content => readBook({ chapters: [{ title: 'Page', body: '' }], files: { 'OEBPS/chapter1.xhtml': content } });

/** The text as it is handed on to be split into words, with its line breaks. */
async function layOut(markup) {
    const flow = createTextFlow();

    await runSteps(walkMarkup(xhtml(markup), createPageVisitor(flow, { starts: new Map(), language: 'en' })));

    return [...flow.sections()].map(section => section.text).join('').trim();
}

describe('layout', () => {
    reads([
        ['blocks are paragraphs', '<h1>Tides</h1><p>One</p><div>Two<p>Three</p>Four</div><hr/>Five', 'Tides ¶ One ¶ Two ¶ Three ¶ Four ¶ Five'],
        ['cells and list items are kept apart', '<table><tr><td>a</td><td>b</td></tr></table><ul><li>c</li><li>d</li></ul>', 'a ¶ b ¶ c ¶ d'],
        ['inline elements split no word', '<p>un<i>believ</i>able H<sub>2</sub>O ex<wbr/>tra</p>', 'unbelievable H2O extra'],
        ['a space between inline elements stays', '<p><i>one</i> <b>two </b>three</p>', 'one two three'],
        ['blank source lines are only a space', '<p>one\r\n\r\n\ttwo\n\n<i>three</i>\n\nfour</p>', 'one two three four'],
        ['two line breaks make a paragraph', '<p>one<br/>two<br/>\n<br/>three</p>', 'one two ¶ three'],
        ['a line break with an end tag counts once', '<p>one<br></br>two</p>', 'one two'],
        ['preformatted verse keeps its stanzas', '<pre>one\r\n  two\r\n\r\nthree</pre><p>a\n\nb</p>', 'one two ¶ three ¶ a b'],
        ['wraps in Chinese and Japanese are no space', '<p>今天\n  下雨。\r\n“我们\n<b>在家</b>\n𠮷\n看书。”</p>', '今天下雨。“我们在家𠮷看书。”'],
        ['typed spaces in Japanese stay', '<p>夏目 漱石</p>', '夏目 漱石'],
        ['wraps in Korean and beside Latin are a space', '<p>비가\n온다 東京\nTower</p>', '비가 온다 東京 Tower'],
        ['CDATA is text and comments are not', '<p><![CDATA[a<b &amp;]]> c<!-- <p>no</p> --><?page 4?>d</p>', 'a<b &amp; cd']
    ]);

    test('<br> is a line break', async () => {
        expect(await layOut('<p>one <br/> two</p><p>three</p>')).toBe('one\ntwo\n\nthree');
    });

    test('the text is the same wherever a slice of work ends', async () => {
        const markup = '<pre>a\r\nb</pre><p id="x&amp;y">caf&eacute; &#x1F41F;🐟 今天\r\n下雨<!-- c --><ruby>山<rt>やま</rt></ruby></p><style>p{}</style>';

        await fc.assert(fc.asyncProperty(fc.integer({ min: 7850, max: 8050 }), async padding => {
            expect(await layOut(' '.repeat(padding) + markup)).toBe('a\nb\n\ncafé 🐟🐟 今天下雨山');
        }));
    });
});

describe('entities', () => {
    reads([
        ['named entities are decoded', '<p>caf&eacute;&nbsp;&ldquo;&OElig;uf&rdquo; &frac12;&hellip; &lt;p&gt;</p>', 'café “Œuf” ½… <p>'],
        ['numeric ones too, with Windows numbers', '<p>&#233;&#xE9; it&#146;s &#x1F41F;</p>', 'éé it’s 🐟'],
        ['each is decoded once', '<p>&amp;lt; &amp;amp;</p>', '&lt; &amp;'],
        ['a bare ampersand stays', '<p>salt & pepper, R&D</p>', 'salt & pepper, R&D'],
        ['soft hyphens go', '<p>light&shy;house</p>', 'lighthouse']
    ]);

    test('a file may declare its own', async () => {
        const doctype = '<!DOCTYPE html [<!ENTITY port "Ti&#233;ve"> <!ENTITY ship \'Star of &port;\'>]>';

        expect(await readFile(`${doctype}<html><body><p>The &ship; sailed.</p></body></html>`)).toBe('The Star of Tiéve sailed.');
    });
});

describe('what is left out', () => {
    reads([
        ['pictures', '<p>a <img src="x.png" alt="A boat"/>b</p><svg><title>Map</title><text>North</text></svg>', 'a b'],
        ['scripts and styles', '<script>if (a<b) {"</p>"}</script><script src="x"/><style>p { }</style><p>a</p>', 'a'],
        ['hidden elements', '<p>a<span hidden="">x</span> b</p><div style="color: red; display: none"><p>y</p></div>', 'a b'],
        ['ruby readings', '<p><ruby>山<rp>(</rp><rt> やま </rt><rp>)</rp></ruby><ruby>道<rt>みち</ruby>を行く</p>', '山道を行く'],
        ['switch cases', '<epub:switch><epub:case><p>x</p></epub:case><epub:default><p>a</p></epub:default></epub:switch>', 'a'],
        ['a formula\'s source', '<p><math><mi>x</mi><annotation>\\chi</annotation></math></p>', 'x'],
        ['marked note markers', '<p>cod<a epub:type="noteref" href="n.xhtml">1</a>, eel<a role="doc-noteref">*</a> and ray<a class="fnanchor">[A]</a></p>', 'cod, eel and ray'],
        ['raised links', '<p>cod<sup><a href="#n">1</a></sup> eel<a href="n.xhtml#b"><sup>b</sup></a> ray</p>', 'cod eel ray'],
        ['lists of markers', '<p>cod<sup><a href="#a">1</a>, <a href="#b">2</a></sup> eel</p>', 'cod eel'],
        ['links that touch a word or are bracketed', '<p>cod<a href="#a">1</a> eel <a href="#b">[2]</a>. Ray[<a class="noteref">3</a>] too</p>', 'cod eel. Ray too'],
        ['raised numbers after punctuation', '<p>It sank.<sup>12</sup> We swam.<sup>[3]</sup></p>', 'It sank. We swam.'],
        ['links back from a note, but not the note', '<aside epub:type="footnote"><p>A fish. <a epub:type="backlink" href="#r">↩</a></p></aside>', 'A fish.'],
        ['page numbers', '<p>a <span epub:type="pagebreak">12</span>b con<span class="x pagenum"><a id="p">[Pg xiv]</a></span>tinued</p>', 'a b continued'],
        ['page numbers, but not their spaces', '<p>a<span class="pagenum"> 12</span>b<span role="doc-pagebreak">13 </span>c</p>', 'a b c'],
        ['line numbers', '<div>the garden,<span class="lnum">10</span></div><div><span class="linenum">11</span>and tea</div>', 'the garden, ¶ and tea']
    ]);
});

describe('what only looks like a marker stays', () => {
    reads([
        ['powers and ordinals', '<p>4 km<sup>2</sup> 10<sup>6</sup> 1<sup>st</sup> M<sup>me</sup></p>', '4 km2 106 1st Mme'],
        ['cross-references', '<p>See chapter <a href="#c3">3</a>, rule <a href="#r">(2)</a>, 第<a href="#c">3</a>章</p>', 'See chapter 3, rule (2), 第3章'],
        ['words that link to a note', '<p>the <a epub:type="noteref" href="#n">mild</a> <a class="noteref">old pilot</a></p>', 'the mild old pilot'],
        ['a heading that starts a page', '<h2 class="pagebreak">IV</h2><p>a</p>', 'IV ¶ a'],
        ['prose inside an unclosed page number', '<p><span class="pagenum">The tide went out</p><p>a</p>', 'The tide went out ¶ a'],
        ['prose after an unclosed hidden element', '<p hidden>a<p>b', 'a ¶ b']
    ]);
});

describe('drop caps', () => {
    reads([
        ['join their word', '<p><span class="c7">A</span>nna ran. <span class="dropcap">I</span> stayed.</p>', 'Anna ran. I stayed.'],
        ['join across a wrap or a block', '<p><span class="dropcap">T</span>\n he end</p><div class="drop-cap">“W</div><p>hy</p>', 'The end ¶ “Why'],
        ['are read from a picture', '<p><img alt="T"/>he end</p><p><img alt="W"/>HEN</p><div><img alt="B"/></div><p>ut</p>', 'The end ¶ WHEN ¶ But'],
        ['stay a word when they are one', '<p><img alt="I"/> was</p>', 'I was'],
        ['are not doubled when the text has the letter too', '<p><img alt="T"/>THE end</p><img alt="T"/><p>The end</p>', 'THE end ¶ The end']
    ]);

    test('are not joined across a space in a language whose one-letter words are unknown', async () => {
        expect(await readPage('<p><span class="dropcap">W</span> domu</p>', { language: 'pl' })).toBe('W domu');
    });
});

describe('sloppy markup', () => {
    reads([
        ['unclosed and crossed tags', '<P>one <i>two<p>three</i> <b>four</P><li>five<li>six', 'one two ¶ three four ¶ five ¶ six'],
        ['stray end tags', 'one</p>two</span>s</br>three', 'one ¶ twos three'],
        ['odd attributes', '<p class=a 1b="c" d=>one <a id="x"/>two <img alt="a > b">three</p>', 'one two three'],
        ['a bare less-than sign', '<p>1 < 2 and 3 <4</p>', '1 < 2 and 3 <4'],
        ['prefixed elements', '<h:p>one</h:p><h:p>two</h:p>', 'one ¶ two'],
        ['names that objects have too', '<constructor __proto__="x" id="toString">one</constructor>', 'one']
    ]);

    test('a byte-order mark, an unclosed head and padding change nothing', async () => {
        expect(await readFile('\uFEFF<html><head><title>No</title><p>one</p></html>\0\0<!--')).toBe('one');
    });

    test.each(['div', 'span', 'sup', 'h2'])('text inside 50,000 nested <%s> is read', async name => {
        expect(await readPage(`${`<${name}>`.repeat(50000)}deep down${`</${name}>`.repeat(50000)}<p>up</p>`)).toBe('deep down ¶ up');
    });
});
