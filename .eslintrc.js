const testFiles = [
  '**/*.test.{ts,tsx}',
  '**/{test,testing,testUtils}/**',
  '**/test{Utils,Support}.{ts,tsx}',
];

const colorLiteral = '/^(#[0-9a-f]{3,8}|(rgb|hsl)a?\\(.*|white|black)$/i';

const nativeOnlyPackages = [
  '@notifee/react-native',
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  'react-native-bootsplash',
  'react-native-geolocation-service',
  'react-native-image-crop-picker',
  'react-native-keychain',
  'react-native-localize',
];

const intlApisMissingInHermes = [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
];

const devImports = {
  group: ['**/dev/**', '**/e2e/**'],
  message: 'Only tests may import from dev/ and e2e/.',
};

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: [
    'build/',
    'coverage/',
    'server/',
    'src/api/*generated.ts',
    '.dev/',
  ],
  reportUnusedDisableDirectives: true,
  rules: {
    'no-empty': 'error',
    'no-void': 'off',
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      extends: ['plugin:@typescript-eslint/recommended'],
      rules: {
        '@typescript-eslint/no-non-null-assertion': 'error',
        '@typescript-eslint/no-unused-vars': [
          'error',
          {argsIgnorePattern: '^_', ignoreRestSiblings: true},
        ],
      },
    },
    {
      files: ['App.tsx', 'src/**'],
      excludedFiles: testFiles,
      extends: ['plugin:react-native-a11y/all'],
      plugins: ['i18next'],
      rules: {
        // Apple and Google both advise a hint only where the label is not enough.
        'react-native-a11y/has-accessibility-hint': 'off',
        'i18next/no-literal-string': [
          'error',
          {
            mode: 'jsx-only',
            'jsx-attributes': {
              include: [
                'accessibilityHint',
                'accessibilityLabel',
                'aria-label',
                'label',
                'message',
                'placeholder',
                'title',
              ],
            },
            words: {exclude: [/^\P{L}*$/u, 'Vizita']},
            callees: {exclude: ['.*']},
            'object-properties': {exclude: ['.*']},
          },
        ],
        'no-restricted-globals': [
          'error',
          ...['document', 'localStorage', 'navigator', 'window', 'crypto'].map(
            name => ({name, message: 'Hermes has no browser APIs.'}),
          ),
        ],
        'no-restricted-properties': [
          'error',
          ...intlApisMissingInHermes.map(property => ({
            object: 'Intl',
            property,
            message: 'Hermes lacks this API.',
          })),
        ],
        'no-restricted-imports': [
          'error',
          {
            paths: ['date-fns', 'date-fns-tz'].map(name => ({
              name,
              message: 'Import a subpath: Metro does not tree-shake.',
            })),
            patterns: [
              devImports,
              {group: nativeOnlyPackages, message: 'Use useDevice().'},
            ],
          },
        ],
        'no-restricted-syntax': [
          'error',
          {
            selector: `Literal[value=${colorLiteral}]`,
            message: 'Colour literals belong in src/theme.',
          },
        ],
      },
    },
    {
      files: ['src/theme/**'],
      rules: {'no-restricted-syntax': 'off'},
    },
    {
      files: ['src/device/native/**'],
      excludedFiles: testFiles,
      rules: {'no-restricted-imports': ['error', {patterns: [devImports]}]},
    },
  ],
};
