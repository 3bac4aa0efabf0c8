// Renders the icons and splash images in assets/icons from mark.svg. Run it after changing the mark, and commit the result.
import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { chromiumOptions } from './chromium.js';

const FOLDER = 'assets/icons';
const TERRACOTTA = '#be4936';
const CREAM = '#fff8f6';
const BLUSH = '#ffb4a8';

const ON_TERRACOTTA = { face: CREAM, word: CREAM, stream: BLUSH };
// A launcher shows the middle 72 of an adaptive icon's 108 units, and the mark keeps clear of that edge.
const ADAPTIVE_SCALE = 52 / 108;

const IMAGES = {
    icon: { ...ON_TERRACOTTA, size: 1024, scale: 0.72, ground: TERRACOTTA },
    round: { ...ON_TERRACOTTA, size: 192, scale: 0.72, ground: TERRACOTTA, radius: '50%' },
    adaptive: { ...ON_TERRACOTTA, size: 432, scale: ADAPTIVE_SCALE },
    monochrome: { face: 'black', word: 'black', stream: 'black', size: 432, scale: ADAPTIVE_SCALE },
    'splash-light': { face: TERRACOTTA, word: TERRACOTTA, stream: BLUSH, size: 640, scale: 0.8 },
    'splash-dark': { face: BLUSH, word: CREAM, stream: TERRACOTTA, size: 640, scale: 0.8 }
};

const mark = readFileSync(`${FOLDER}/mark.svg`, 'utf8');
const browser = await chromium.launch(chromiumOptions());
const page = await browser.newPage();

for (const [name, { size, scale, ground = 'none', radius = 0, face, word, stream }] of Object.entries(IMAGES)) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(`<style>
        div { position: fixed; inset: 0; display: grid; place-items: center; background: ${ground}; border-radius: ${radius} }
        svg { width: ${scale * 100}% }
        .face { stroke: ${face} } .word { stroke: ${word} } .stream { stroke: ${stream} }
    </style><div>${mark}</div>`);
    await page.screenshot({ path: `${FOLDER}/${name}.png`, omitBackground: true });
}

await browser.close();
