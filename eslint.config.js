import stylistic from '@stylistic/eslint-plugin';
import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';

// Imports point down this list. Folders on one line may not import each other.
const LAYERS = [
    ['components/phone', 'components/watch'],
    ['components/player'],
    ['components/common'],
    ['includes/state'],
    ['includes/appearance'],
    ['includes/device'],
    ['includes/sync'],
    ['includes/library'],
    ['includes/player'],
    ['includes/text']
];
const OUTSIDE_THE_APP = ['scripts', 'tests', 'bench', 'plugins'];

const zones = LAYERS.flatMap((layer, depth) => layer.map(target => ({
    target,
    from: ['App.js', ...OUTSIDE_THE_APP, ...LAYERS.slice(0, depth + 1).flat().filter(folder => folder !== target)],
    message: 'Imports point down the layers in docs/architecture.md.'
})));

const message = 'Hermes lacks this, and Jest would not notice.';
const MISSING_IN_HERMES = {
    'no-restricted-properties': [
        'error',
        { property: 'toSorted', message },
        { object: 'Object', property: 'groupBy', message },
        { object: 'Map', property: 'groupBy', message },
        { object: 'Array', property: 'fromAsync', message },
        { object: 'Intl', property: 'Segmenter', message }
    ],
    'no-restricted-globals': ['error', { name: 'WebAssembly', message }, { name: 'Buffer', message }],
    'no-restricted-syntax': [
        'error',
        { selector: 'NewExpression[callee.name="TextDecoder"][arguments.length>0][arguments.0.value!="utf-8"]', message: 'Expo\'s TextDecoder is UTF-8 only.' }
    ]
};

export default [
    { ignores: ['dist', 'android', 'ios', '.cache', '.expo', 'assets/library', 'test-results'] },
    ...expo,
    stylistic.configs.customize({ indent: 4, quotes: 'single', semi: true, commaDangle: 'never', braceStyle: '1tbs', quoteProps: 'as-needed' }),
    {
        rules: {
            '@stylistic/arrow-parens': ['error', 'as-needed'],
            '@stylistic/jsx-quotes': ['error', 'prefer-single'],
            '@stylistic/jsx-one-expression-per-line': 'off',
            '@stylistic/max-len': ['error', { code: 140, ignoreStrings: true, ignoreTemplateLiterals: true, ignoreRegExpLiterals: true }],
            '@stylistic/multiline-ternary': 'off',
            'import/order': ['error', { groups: ['builtin', 'external', ['parent', 'sibling', 'index']], 'newlines-between': 'always' }],
            'import/no-named-as-default-member': 'off',
            'import/no-unresolved': ['error', { ignore: ['assets/library/'] }],
            'import/no-restricted-paths': ['error', { zones }],
            curly: 'error',
            eqeqeq: 'error',
            'no-unused-vars': ['error', { ignoreRestSiblings: true }],
            'prefer-const': 'error'
        }
    },
    {
        files: ['App.js', 'components/**', 'includes/**'],
        rules: MISSING_IN_HERMES
    },
    {
        files: ['includes/{sync,library,player,text}/**'],
        rules: {
            // Node scripts run these folders as they are, and Node needs the extension.
            'import/extensions': ['error', 'ignorePackages'],
            'no-restricted-imports': ['error', {
                paths: [{ name: 'zustand', message: 'Use zustand/vanilla here.' }],
                patterns: [{ regex: '^(react|@react|expo|@expo|@shopify|node:)', message: 'Pure code takes its environment as arguments.' }]
            }]
        }
    },
    {
        files: ['*.cjs', '*.config.js', ...OUTSIDE_THE_APP.map(folder => `${folder}/**`)],
        languageOptions: { globals: globals.node }
    },
    {
        files: ['tests/**'],
        languageOptions: { globals: globals.jest }
    }
];
