import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper';

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const RADIUS = { row: 22, card: 28, pill: 999 };
export const TOUCH_TARGET = 48;
export const CONTENT_WIDTH = 720;
export const READING_FONT = 'AtkinsonHyperlegibleNext-SemiBold';

const LIGHT = {
    primary: '#be4936',
    onPrimary: '#ffffff',
    primaryContainer: '#ffd8cf',
    onPrimaryContainer: '#4a130a',
    background: '#fff8f6',
    surface: '#fff8f6',
    raised: '#fceeea',
    surfaceVariant: '#f2ddd7',
    onSurface: '#251815',
    onSurfaceVariant: '#5d4039',
    dimmed: '#7f655e',
    outline: '#90746d',
    outlineVariant: '#dfc4bd',
    inverseSurface: '#3b2925',
    inverseOnSurface: '#fff7f4',
    inversePrimary: '#ffb4a8',
    backdrop: 'rgba(37, 24, 21, 0.4)'
};

const DARK = {
    primary: '#ffb4a8',
    onPrimary: '#5d170e',
    primaryContainer: '#7e2b20',
    onPrimaryContainer: '#ffe9e4',
    background: '#080403',
    surface: '#120d0c',
    raised: '#241917',
    surfaceVariant: '#3b2925',
    onSurface: '#fff7f4',
    onSurfaceVariant: '#d7bdb6',
    dimmed: '#a98e86',
    outline: '#a98e86',
    outlineVariant: '#53403b',
    inverseSurface: '#f2ddd7',
    inverseOnSurface: '#251815',
    inversePrimary: '#9c3424',
    backdrop: 'rgba(0, 0, 0, 0.6)'
};

const HEAVY_VARIANTS = ['displayMedium', 'displaySmall', 'headlineMedium', 'headlineSmall', 'titleLarge', 'titleMedium'];

function paperTheme(base, { raised, ...palette }) {
    return {
        ...base,
        roundness: 5,
        fonts: {
            ...base.fonts,
            ...Object.fromEntries(HEAVY_VARIANTS.map(name => [name, { ...base.fonts[name], fontWeight: '800' }])),
            labelLarge: { ...base.fonts.labelLarge, fontWeight: '700' }
        },
        colors: {
            ...base.colors,
            ...palette,
            onBackground: palette.onSurface,
            secondary: palette.primary,
            secondaryContainer: palette.primaryContainer,
            onSecondaryContainer: palette.onPrimaryContainer,
            elevation: { level0: 'transparent', level1: raised, level2: raised, level3: raised, level4: raised, level5: raised }
        }
    };
}

export const THEMES = {
    light: paperTheme(MD3LightTheme, LIGHT),
    dark: paperTheme(MD3DarkTheme, DARK),
    watch: paperTheme(MD3DarkTheme, { ...DARK, background: '#000000', surface: '#000000' })
};

/** The same colours in React Navigation's shape. */
export function navigationTheme({ dark, colors, fonts }) {
    const font = fontWeight => ({ fontFamily: fonts.default.fontFamily, fontWeight });

    return {
        dark,
        colors: {
            primary: colors.primary,
            background: colors.background,
            card: colors.background,
            text: colors.onSurface,
            border: colors.outlineVariant,
            notification: colors.primary
        },
        fonts: { regular: font('400'), medium: font('800'), bold: font('800'), heavy: font('900') }
    };
}
