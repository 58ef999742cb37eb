const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

/** The directories of src/ that each directory may import, besides itself. */
const ALLOWED_IMPORTS = {
  app: ['pages', 'components', 'hooks', 'theme'],
  pages: ['components', 'hooks', 'theme', 'engine', 'text', 'ports', 'domain'],
  hooks: ['theme', 'engine', 'text', 'ports', 'domain'],
  components: ['theme', 'text', 'domain'],
  theme: [],
  tasks: ['engine', 'ports', 'domain'],
  platform: ['text', 'ports', 'domain'],
  engine: ['storage', 'text', 'ports', 'domain'],
  storage: ['ports', 'domain'],
  text: ['ports', 'domain'],
  ports: ['domain'],
  domain: [],
};

const importZones = [
  ...Object.entries(ALLOWED_IMPORTS).map(([directory, allowed]) => ({
    target: `./src/${directory}`,
    from: './src',
    except: [directory, ...allowed].map((name) => `./${name}`),
  })),
  { target: ['./src', './modules', './index.ts'], from: ['./dev', './test', './e2e'] },
  { target: './src/!(platform)/**', from: './modules' },
];

const BARREL_IMPORTS = ['lodash', 'date-fns', '@expo/vector-icons'].map((name) => ({
  name,
  message: 'Import from a subpath: Metro bundles the whole package otherwise.',
}));

const DEVICE_LIBRARIES = {
  regex: '^(expo-(?!router|status-bar|system-ui|splash-screen)|@react-native-async-storage/)',
  message: 'Only src/platform imports device libraries; use a port.',
};

const UI_LIBRARIES = {
  regex: '^(react|expo|@xstate/react)',
  message: 'This directory runs without a screen and imports no UI or device library.',
};

function restrictImports(files, patterns) {
  return {
    files,
    rules: { 'no-restricted-imports': ['error', { paths: BARREL_IMPORTS, patterns }] },
  };
}

module.exports = defineConfig([
  { ignores: ['android/', 'dist/', '.cache/', '**/.expo/', '**/expo-env.d.ts', 'test-results/'] },
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['index.ts', '{src,dev,modules,plugins}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['index.ts', '{src,modules}/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-globals': ['error', '__DEV__'],
      'import/no-restricted-paths': ['error', { zones: importZones }],
    },
  },
  restrictImports(['src/**'], [DEVICE_LIBRARIES]),
  restrictImports(['src/{platform,tasks}/**'], []),
  restrictImports(['src/{domain,ports,text,storage,engine}/**'], [DEVICE_LIBRARIES, UI_LIBRARIES]),
]);
