import en from '../../includes/appearance/strings/en';
import es from '../../includes/appearance/strings/es';

const flatten = (strings, prefix = '') => Object.entries(strings).flatMap(([key, value]) => (
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`)
));

const placeholders = strings => Object.fromEntries(flatten(strings).map(([key, text]) => [key, (text.match(/%\{\w+\}/g) ?? []).sort()]));

test('Spanish has the keys and placeholders that English has', () => {
    expect(placeholders(es)).toEqual(placeholders(en));
});

test('no string is blank', () => {
    expect([...flatten(en), ...flatten(es)].filter(([, text]) => text.trim() === '')).toEqual([]);
});
