const { readdirSync } = require('node:fs');

const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

/** A folder may import only from those before it. */
const LAYERS = ['constants', 'lib', 'locales', 'platform', 'components', 'features', 'app'];

/** The same rule among features, which makes a cycle impossible. */
const FEATURES = [
  'settings',
  'favorites',
  'player',
  'quran',
  'bookmarks',
  'tafsir',
  'recitation',
  'mushaf',
  'quran-index',
  'adhkar',
  'tasbih',
  'hadith',
  'stories',
  'streams',
  'lectures',
  'radio',
  'search',
  'prayer-times',
  'reminders',
  'storage',
  'favorites-list',
  'home',
  'more',
  'shell',
];

const unranked = readdirSync(`${__dirname}/src/features`).filter((name) => !FEATURES.includes(name));
if (unranked.length > 0) throw new Error(`Add to FEATURES in eslint.config.js: ${unranked.join(', ')}`);

const downwardOnly = (root, names) =>
  names.slice(0, -1).map((name, index) => ({
    target: `${root}/${name}`,
    from: names.slice(index + 1).map((above) => `${root}/${above}`),
    message: `"${name}" may import only from what precedes it in eslint.config.js.`,
  }));

const TESTS = ['**/*.test.{ts,tsx}', 'src/testing/**', 'e2e/**', 'bench/**'];
const notOnHermes = (object, property) => ({ object, property, message: 'Hermes lacks it.' });

module.exports = defineConfig([
  { ignores: ['dist', 'dist-native', 'generated', 'public', '.expo', '.cache', 'android', 'ios'] },
  expo,
  { settings: { 'import/ignore': ['node_modules'] } },
  {
    files: ['*.js', 'scripts/**', ...TESTS],
    languageOptions: { globals: { __dirname: 'readonly', Buffer: 'readonly' } },
  },
  {
    files: ['{src,scripts}/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...downwardOnly('./src', LAYERS),
            ...downwardOnly('./src/features', FEATURES),
            { target: './src', from: ['./src/testing', './scripts'], message: 'Not part of the app.' },
          ],
        },
      ],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'toReversed', 'toSpliced'].map((name) => notOnHermes(undefined, name)),
        ...['PluralRules', 'RelativeTimeFormat', 'Segmenter'].map((name) => notOnHermes('Intl', name)),
        notOnHermes('Object', 'groupBy'),
        notOnHermes('Map', 'groupBy'),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: "Property[key.name='numberingSystem']", message: 'iOS ignores it.' },
        { selector: 'Literal[value=/islamic-umalqura/]', message: 'Not every phone has this calendar.' },
      ],
    },
  },
  {
    files: ['src/{app,features,components,lib,locales}/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [
            { name: 'zod', message: "Use 'zod/mini': it is a third of the size." },
            { name: 'date-fns', message: "Import one function, as in 'date-fns/addDays'." },
          ],
          patterns: [
            {
              regex:
                '^(expo-(sqlite|file-system|audio|notifications|location|haptics|clipboard)|@react-native-async)',
              message: 'Only src/platform touches the device.',
            },
          ],
        },
      ],
    },
  },
  // Playwright's fixtures call a function named `use`.
  { files: ['e2e/**', 'bench/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
]);
