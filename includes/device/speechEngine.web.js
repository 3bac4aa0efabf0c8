/** A browser does not name its engine, so only its absence is known. */
export async function describeSpeechEngine() {
    return window.speechSynthesis ? null : { installed: false, engine: null, label: null };
}

/** A browser's voices carry their own `localService` flag. */
export async function describeVoices() {
    return null;
}
