import eslint from '@eslint/js';
import { readdirSync } from 'node:fs';
import typescript from 'typescript-eslint';

const featureNames = readdirSync(
  new URL('./src/features', import.meta.url),
).filter(name => !name.includes('.'));

const devImport = {
  regex: '(^|/)dev/',
  message: 'src/ must not import from dev/.',
};
const foreignRepositoryImport = {
  regex: `(^\\.\\./|features/)(${featureNames.join('|')})/.*[rR]epository$`,
  message: "Call the other feature's service instead of its repository.",
};
const repositoryImport = {
  regex: '[rR]epository$',
  message: 'Routes call a service, not a repository.',
};

function restrictImports(files, patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

export default typescript.config(
  { ignores: ['dist', '.data', '**/generated'] },
  eslint.configs.recommended,
  typescript.configs.recommended,
  { files: ['**/*.js'], languageOptions: { globals: { URL: 'readonly' } } },
  {
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['{src,dev,migrations,scripts}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
    },
  },
  restrictImports(['src/**'], [devImport, foreignRepositoryImport]),
  restrictImports(
    ['src/**/{routes,*Routes}.{ts,tsx}'],
    [devImport, repositoryImport],
  ),
);
