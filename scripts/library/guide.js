/** The reading guide as a work. A line of `text` that starts with "# " is a chapter title. */
export function readGuide(text) {
    const [opening, ...titlesAndTexts] = text.split(/^# (.*)$/m);
    const sections = [{ title: '', text: opening }];

    for (let i = 0; i < titlesAndTexts.length; i += 2) {
        sections.push({ title: titlesAndTexts[i].trim(), text: titlesAndTexts[i + 1] });
    }

    return { title: 'Reading Guide', author: null, kind: 'article', sections: sections.filter(section => section.text.trim()) };
}
