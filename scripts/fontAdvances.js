// Prints the reading font's width table: node scripts/fontAdvances.js > includes/player/layout/advances.js
import * as fontkit from 'fontkit';

const font = fontkit.openSync('node_modules/@expo-google-fonts/atkinson-hyperlegible-next/600SemiBold/AtkinsonHyperlegibleNext_600SemiBold.ttf');
const groups = {};

for (const code of font.characterSet.filter(each => each >= 32 && each < 0xffff)) {
    const advance = Math.round(font.glyphForCodePoint(code).advanceWidth * 1000 / font.unitsPerEm);

    groups[advance] = (groups[advance] ?? '') + String.fromCharCode(code);
}

const escape = text => text
    .replace(/['\\]/g, '\\$&')
    .replace(/(?! )[\p{M}\p{Z}]/gu, character => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`);

const entries = Object.entries(groups).map(([advance, characters]) => `${advance}: '${escape(characters)}'`);
const lines = Array.from({ length: Math.ceil(entries.length / 6) }, (_, line) => `    ${entries.slice(line * 6, line * 6 + 6).join(', ')}`);

console.log(`// Written by scripts/fontAdvances.js: the reading font's characters by advance, in thousandths of an em.
/* eslint-disable @stylistic/list-style */
export const ADVANCES = {
${lines.join(',\n')}
};`);
