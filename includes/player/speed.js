export const MIN_WPM = 60;
export const MAX_WPM = 1000;
export const WPM_STEP = 10;
export const DEFAULT_WPM = 250;

export const clamp = (value, low, high) => Math.min(Math.max(value, low), high);

/** The nearest speed that the player offers. */
export const snapWpm = wpm => clamp(Math.round(wpm / WPM_STEP) * WPM_STEP, MIN_WPM, MAX_WPM);

export const baseDelay = wpm => 60000 / wpm;

const NORMAL_SPEECH_WPM = 200;

export const speechRate = wpm => clamp(wpm / NORMAL_SPEECH_WPM, 0.5, 2);

/** The speed that a voice nominally reaches when asked for `wpm`. */
export const spokenWpm = wpm => Math.round(speechRate(wpm) * NORMAL_SPEECH_WPM);
