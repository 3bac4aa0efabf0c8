// Android refuses more than 4,000 characters, and tells no callback.
const MOST_CHARACTERS = 3000;

/** What to say from a word to the end of its sentence, and which word each character belongs to. */
export function utteranceAt(body, from) {
    const sentenceEnd = body.sentenceEnd(from);
    const offsets = [0];
    let text = body.word(from).slice(0, MOST_CHARACTERS);

    for (let index = from + 1; index < sentenceEnd && text.length + body.word(index).length < MOST_CHARACTERS; index++) {
        text += body.isJoined(index) ? '' : ' ';
        offsets.push(text.length);
        text += body.word(index);
    }

    return {
        text,
        from,
        to: from + offsets.length,
        charactersFrom: index => text.length - offsets[index - from],
        wordAt(charIndex) {
            // An engine that points at a space means the word after it.
            const at = text[charIndex] === ' ' ? charIndex + 1 : charIndex;

            return from + Math.max(0, offsets.findLastIndex(offset => offset <= at));
        }
    };
}
