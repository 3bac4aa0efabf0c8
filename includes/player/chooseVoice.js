const tagOf = language => language.toLowerCase().replace(/_/g, '-');
const baseLanguage = language => tagOf(language).split('-')[0];

/**
 * The on-device voice to speak a text with, or null if there is none. The text's language comes first,
 * then the reader's choice, then the device's own language and region.
 */
export function chooseVoice(voices, { storedId, textLanguage, deviceLanguage }) {
    const speaks = language => voice => baseLanguage(voice.language) === baseLanguage(language);
    const is = language => voice => tagOf(voice.language) === tagOf(language);
    const wishes = [
        textLanguage && speaks(textLanguage),
        voice => voice.identifier === storedId,
        textLanguage && is(textLanguage),
        is(deviceLanguage),
        speaks(deviceLanguage),
        voice => voice.isDefault
    ];

    const [best] = wishes.filter(Boolean).reduce((pool, wish) => (pool.some(wish) ? pool.filter(wish) : pool), voices);

    return best ? { ...best, isAutomatic: best.identifier !== storedId } : null;
}
