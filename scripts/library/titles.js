const MINOR_WORDS = new Set('a an and as at but by for from in into of on or the to with'.split(' '));

/** Capitalises a heading as a title, so that `THE FOX AND THE GRAPES.` becomes `The Fox and the Grapes`. */
export function titleCase(heading) {
    const words = heading.trim().replace(/\.$/, '').replaceAll('’', '\'').toLowerCase().split(/\s+/);

    return words.map((word, index) => {
        const isInside = index > 0 && index < words.length - 1 && !/[.:?]$/.test(words[index - 1]);
        const capitalised = word.replace(/(^\P{L}*|[-—])\p{L}/gu, start => start.toUpperCase());

        return isInside && MINOR_WORDS.has(word) ? word : capitalised.replace(/-(?:And|Of|The)(?=-)/g, link => link.toLowerCase());
    }).join(' ');
}
