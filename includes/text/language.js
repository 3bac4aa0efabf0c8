const SAMPLE_CHARACTERS = 2000;

// Each script with its languages. A language with a pattern is known by those letters; the last is the usual one.
const SCRIPTS = [
    [/[\u3041-\u30FF\u3400-\u9FFF]/g, [['ja', /[\u3041-\u30FA]/], ['zh']]],
    [/[\uAC00-\uD7A3]/g, [['ko']]],
    [/[\u0370-\u03FF\u1F00-\u1FFF]/g, [['el']]],
    [/[\u0400-\u04FF]/g, [['be', /ў/], ['kk', /[әұ]/], ['uk', /[іїєґ]/], ['mk', /[ѓќѕ]/], ['sr', /[ђћјљњџ]/], ['bg', /ъ[^еёюя]/], ['ru']]],
    [/[\u0531-\u0587]/g, [['hy']]],
    [/[\u05D0-\u05EA]/g, [['he']]],
    [/[\u0620-\u06D3]/g, [['ur', /[ٹڈڑںے]/], ['fa', /[کی]/], ['ar']]],
    [/[\u0900-\u097F]/g, [['hi']]],
    [/[\u0E01-\u0E4E]/g, [['th']]],
    [/[\u10D0-\u10FF]/g, [['ka']]]
];

/** The language that a text's script makes evident, as a BCP 47 tag. Null for Latin and for mixed scripts. */
export function languageOfScript(text) {
    const sample = text.trimStart().slice(0, SAMPLE_CHARACTERS);
    const count = pattern => sample.match(pattern)?.length ?? 0;
    const letters = count(/\p{L}/gu);
    const [, languages] = SCRIPTS.find(([script]) => count(script) > letters / 2) ?? [];

    return languages?.find(([, telltale]) => !telltale || telltale.test(sample))[0] ?? null;
}
