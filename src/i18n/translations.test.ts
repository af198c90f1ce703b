import openApiDocument from '../../server/openapi.json';
import * as en from './en';
import * as ru from './ru';

const PLURAL_SUFFIX = /_(one|few|many|other)$/;

function listKeys(resource: object, prefix = ''): string[] {
  return Object.entries(resource).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [prefix + key]
      : listKeys(value, `${prefix}${key}.`),
  );
}

function listBaseKeys(resource: object) {
  return [
    ...new Set(listKeys(resource).map(key => key.replace(PLURAL_SUFFIX, ''))),
  ].sort();
}

it('has the same keys in English and Russian', () => {
  expect(listBaseKeys(ru)).toEqual(listBaseKeys(en));
});

it('has all four Russian forms of each plural', () => {
  const keys = listKeys(ru);
  const expectedKeys = keys
    .filter(key => key.endsWith('_one'))
    .flatMap(key =>
      ['few', 'many', 'other'].map(form =>
        key.replace(PLURAL_SUFFIX, `_${form}`),
      ),
    );
  expect(expectedKeys.filter(key => !keys.includes(key))).toEqual([]);
});

it('translates every error code of the API', () => {
  const codes = Object.values(openApiDocument.paths)
    .flatMap(path => Object.values(path))
    .flatMap(operation =>
      Object.values(operation['x-error-codes'] ?? {}).flat(),
    );
  const translatedCodes = Object.values(en).flatMap(namespace =>
    Object.keys(namespace.errors ?? {}),
  );
  expect(codes.filter(code => !translatedCodes.includes(code))).toEqual([]);
});
