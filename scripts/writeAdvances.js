// Run after changing the reading font: node scripts/writeAdvances.js
import { writeFileSync } from 'node:fs';

import { readAdvances } from './fontAdvances.js';

const escape = text => text
    .replace(/['\\]/g, '\\$&')
    .replace(/(?! )[\p{M}\p{Z}]/gu, character => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`);

const entries = Object.entries(readAdvances()).map(([advance, characters]) => `${advance}: '${escape(characters)}'`);
const lines = Array.from({ length: Math.ceil(entries.length / 6) }, (_, line) => `    ${entries.slice(line * 6, line * 6 + 6).join(', ')}`);

writeFileSync('includes/player/layout/advances.js', `// Written by scripts/writeAdvances.js: the reading font's characters by advance, in thousandths of an em.
/* eslint-disable @stylistic/list-style */
export const ADVANCES = {
${lines.join(',\n')}
};
`);
