const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

// Each layer imports only the layers after it.
const LAYERS = [
    './sources/app',
    './sources/screens',
    './sources/stores',
    './sources/takes',
    './sources/services',
    './modules/capture-engine',
];
const layerZones = LAYERS.slice(1).map((target, index) => ({ target, from: LAYERS.slice(0, index + 1) }));
const TEST_FILES = ['**/*.test.{ts,tsx}', '**/testing/**'];
const LITERAL_TEXT_MESSAGE = 'Move user-visible text to sources/text.';

module.exports = defineConfig([
    globalIgnores(['ios', 'android', 'dist', 'test-results', '**/.expo', '**/.build', '**/build']),
    expoConfig,
    {
        files: ['**/*.js'],
        languageOptions: { globals: { __dirname: 'readonly' } },
    },
    {
        files: ['**/*.{ts,tsx}'],
        languageOptions: { parser: typescriptEslint.parser, parserOptions: { projectService: true } },
        rules: {
            '@typescript-eslint/consistent-type-imports': 'error',
            '@typescript-eslint/no-explicit-any': 'error',
            '@typescript-eslint/no-floating-promises': 'error',
            '@typescript-eslint/switch-exhaustiveness-check': ['error', { considerDefaultExhaustiveForUnions: true }],
        },
    },
    {
        files: ['**/*.{ts,tsx}'],
        ignores: [...TEST_FILES, 'e2e/**'],
        rules: {
            '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
            '@typescript-eslint/no-non-null-assertion': 'error',
        },
    },
    {
        files: ['index.ts', 'sources/**/*.{ts,tsx}', 'modules/**/*.{ts,tsx}'],
        ignores: TEST_FILES,
        rules: {
            'import/no-restricted-paths': [
                'error',
                {
                    zones: [
                        ...layerZones,
                        { target: '.', from: './dev', message: 'Only tests import dev/.' },
                        {
                            target: './sources/!(services)/**',
                            from: './modules/capture-engine/native.ts',
                            message: 'Only the device services import the native bindings.',
                        },
                    ],
                },
            ],
            'no-restricted-syntax': [
                'error',
                { selector: 'JSXText[value=/[A-Za-z]/]', message: LITERAL_TEXT_MESSAGE },
                {
                    selector:
                        'JSXAttribute[name.name=/^(title|label|placeholder|accessibility(Label|Hint))$/] > Literal',
                    message: LITERAL_TEXT_MESSAGE,
                },
            ],
        },
    },
    {
        files: ['modules/capture-engine/index.ts', 'modules/capture-engine/src/**'],
        ignores: TEST_FILES,
        rules: {
            'no-restricted-imports': [
                'error',
                {
                    patterns: [
                        {
                            regex: '^(react|expo|node:)',
                            message: 'The engine runs in Hermes, Node and browsers, so it imports no platform module.',
                        },
                    ],
                },
            ],
        },
    },
]);
