import * as fontkit from 'fontkit';

const FONT = 'node_modules/@expo-google-fonts/atkinson-hyperlegible-next/600SemiBold/AtkinsonHyperlegibleNext_600SemiBold.ttf';

/** The reading font's characters, grouped by their advance in thousandths of an em. */
export function readAdvances() {
    const font = fontkit.openSync(FONT);
    const groups = {};

    for (const code of font.characterSet.filter(each => each >= 32 && each < 0xffff)) {
        const advance = Math.round(font.glyphForCodePoint(code).advanceWidth * 1000 / font.unitsPerEm);

        groups[advance] = (groups[advance] ?? '') + String.fromCharCode(code);
    }

    return groups;
}
