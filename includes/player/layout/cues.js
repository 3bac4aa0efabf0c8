const MOST_COUNTED = 99;

/** How many times running the word has now appeared: 1 for most, 2 for the second of "had had". */
export function timesInARow(body, index) {
    let times = 1;

    while (times < MOST_COUNTED && index - times >= 0 && body.word(index - times) === body.word(index)) {
        times++;
    }

    return times;
}

/** 'chapter' or 'paragraph' when one began within the last `words` words, else null. */
export function openingAt(body, index, words = 1) {
    if (index - body.chapterAt(index).startWord < words) {
        return 'chapter';
    }

    for (let at = index; at > index - words; at--) {
        if (body.startsParagraph(at)) {
            return 'paragraph';
        }
    }

    return null;
}
