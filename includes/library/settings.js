import { z } from 'zod';

import { DEFAULT_WPM, MAX_WPM, MIN_WPM, WPM_STEP, clamp, snapWpm } from '../player/speed.js';

export const MIN_FONT_SCALE = 0.8;
export const MAX_FONT_SCALE = 2;

// `fit` brings a number that a control produced into range. Settings that are not `shared` stay on their device.
const FIELDS = {
    wpm: { initial: DEFAULT_WPM, shared: true, schema: z.int().min(MIN_WPM).max(MAX_WPM).multipleOf(WPM_STEP), fit: snapWpm },
    mode: { initial: 'drip', shared: true, schema: z.enum(['drip', 'scroll']) },
    punctuationPause: { initial: true, shared: true, schema: z.boolean() },
    easeIn: { initial: false, shared: true, schema: z.boolean() },
    ttsEnabled: { initial: false, shared: true, schema: z.boolean() },
    ttsVoiceId: { initial: null, schema: z.string().nullable() },
    fontScale: {
        initial: 1,
        schema: z.number().min(MIN_FONT_SCALE).max(MAX_FONT_SCALE),
        fit: scale => clamp(Math.round(scale * 100) / 100, MIN_FONT_SCALE, MAX_FONT_SCALE)
    },
    theme: { initial: 'system', schema: z.enum(['system', 'light', 'dark']) },
    onboarded: { initial: false, schema: z.boolean() },
    gesturesExplained: { initial: false, schema: z.boolean() }
};
const NAMES = Object.keys(FIELDS);

export const DEFAULT_SETTINGS = Object.fromEntries(NAMES.map(name => [name, FIELDS[name].initial]));
export const SHARED_SETTINGS = NAMES.filter(name => FIELDS[name].shared);

export const isSetting = (name, value) => NAMES.includes(name) && FIELDS[name].schema.safeParse(value).success;

/**
 * The `[name, value]` pairs of a patch that are valid and change something. Confirming a default is not a change, so it
 * is never stamped and cannot overwrite a choice made on the other device.
 */
export function changesIn(patch, settings) {
    return Object.entries(patch)
        .map(([name, value]) => [name, typeof value === 'number' ? FIELDS[name]?.fit?.(value) : value])
        .filter(([name, value]) => isSetting(name, value) && value !== settings[name]);
}
