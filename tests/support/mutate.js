import fc from 'fast-check';

const AWKWARD = [
    null,
    -1,
    0,
    0.5,
    1e21,
    '',
    '__proto__',
    'constructor',
    '../x',
    'a:b',
    'novel',
    'x'.repeat(400),
    [],
    {},
    true,
    '2027-02-30T00:00:00.000Z',
    '2027-13-01T00:00:00.000Z',
    '9999-12-31T23:59:59.999Z',
    '0000-01-01T00:00:00.000Z'
];

const isObject = value => value !== null && typeof value === 'object';
const pathsIn = value => Object.keys(isObject(value) ? value : {})
    .flatMap(key => [[key], ...pathsIn(value[key]).map(path => [key, ...path])]);
const replaced = (value, [key, ...rest], next) => ({ ...value, [key]: rest.length > 0 ? replaced(value[key], rest, next) : next });

/** Arbitrary copies of a JSON object with one field, at any depth, removed or replaced. */
export function mutationsOf(value) {
    const next = fc.oneof(fc.constantFrom(undefined, ...AWKWARD), fc.jsonValue({ maxDepth: 1 }), fc.nat(100000));

    return fc.tuple(fc.constantFrom(...pathsIn(value)), next).map(([path, field]) => replaced(value, path, field));
}
