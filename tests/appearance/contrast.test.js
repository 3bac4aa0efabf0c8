import { THEMES } from '../../includes/appearance/theme';

const PLAIN_GROUNDS = ['background', 'surface', 'raised'];

// Each text colour, and the grounds that it is drawn on.
const PAIRS = {
    onSurface: [...PLAIN_GROUNDS, 'surfaceVariant', 'primaryContainer'],
    onSurfaceVariant: [...PLAIN_GROUNDS, 'surfaceVariant', 'primaryContainer'],
    primary: ['background', 'surface'],
    error: PLAIN_GROUNDS,
    dimmed: ['background'],
    onPrimary: ['primary'],
    onPrimaryContainer: ['primaryContainer'],
    inverseOnSurface: ['inverseSurface'],
    inversePrimary: ['inverseSurface']
};

// WCAG 2's relative luminance, of a colour written as #rrggbb or rgba(r, g, b, 1).
function luminance(color) {
    const channels = color.startsWith('#') ? color.match(/\w\w/g).map(hex => parseInt(hex, 16)) : color.match(/\d+/g);
    const linear = part => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4);
    const [red, green, blue] = channels.map(value => linear(value / 255));

    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colors) {
    const [darker, lighter] = colors.map(luminance).sort((one, other) => one - other);

    return (lighter + 0.05) / (darker + 0.05);
}

test.each(Object.keys(THEMES))('text in the %s theme has a contrast of 4.5 or more', name => {
    const colors = { ...THEMES[name].colors, raised: THEMES[name].colors.elevation.level3 };
    const pairs = Object.entries(PAIRS).flatMap(([ink, grounds]) => grounds.map(ground => [ink, ground]));

    expect(pairs.filter(([ink, ground]) => !(contrast(colors[ink], colors[ground]) >= 4.5))).toEqual([]);
});
