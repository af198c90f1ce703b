import { expect, it } from 'vitest';
import { parseConfig, storageConfigSchema } from '../src/config';

it('names each missing variable', () => {
  expect(() =>
    parseConfig(storageConfigSchema, { DATA_DIRECTORY: ' ' }),
  ).toThrow(
    'Invalid configuration:\n  DATABASE_URL is required\n  DATA_DIRECTORY is required',
  );
});

it('names an invalid variable without printing its value', () => {
  expect(() =>
    parseConfig(storageConfigSchema, {
      DATA_DIRECTORY: '.',
      DATABASE_URL: 'mysql://user:secret@host',
    }),
  ).toThrow(/^Invalid configuration:\n {2}DATABASE_URL: Invalid URL$/);
});
