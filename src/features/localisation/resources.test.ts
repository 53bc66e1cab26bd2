import { RESOURCES } from './resources';

const PLURAL_SUFFIX = /_(one|few|many|other)$/;

const listKeys = (resource: object): string[] =>
  Object.entries(resource).flatMap(([name, value]) =>
    typeof value === 'string'
      ? name.replace(PLURAL_SUFFIX, '')
      : listKeys(value).map(key => `${name}.${key}`),
  );

test('English and Russian have the same keys, apart from plural forms', () => {
  expect(new Set(listKeys(RESOURCES.ru))).toEqual(
    new Set(listKeys(RESOURCES.en)),
  );
});
