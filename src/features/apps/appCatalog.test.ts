import { buildInstalledApp } from '../../../dev/builders';
import { buildAppCatalog, type CatalogApp, searchApps } from './appCatalog';

const buildCatalog = (labels: string[]): CatalogApp[] =>
  buildAppCatalog(
    labels.map((label, index) =>
      buildInstalledApp({ packageName: `com.app${index}`, label }),
    ),
  );

const getLabels = (apps: CatalogApp[]): string[] => apps.map(app => app.label);

test('buildAppCatalog sorts without regard to case or accents', () => {
  expect(getLabels(buildCatalog(['Zoo', 'Été', 'bank']))).toEqual([
    'bank',
    'Été',
    'Zoo',
  ]);
});

test('buildAppCatalog replaces a blank label with the package name', () => {
  expect(getLabels(buildCatalog([' \u200E']))).toEqual(['com.app0']);
});

test.each([
  ['  CAFE ', ['Café']],
  ['máps', ['City Maps']],
  ['city   maps', ['City Maps']],
  ['пятерочка', ['Пятёрочка']],
  ['c++', ['C++ Notes']],
  ['.*', []],
  ['   ', ['C++ Notes', 'Café', 'City Maps', 'Пятёрочка']],
])('searchApps for %j returns %j', (query, expectedLabels) => {
  const catalog = buildCatalog(['Café', 'City Maps', 'C++ Notes', 'Пятёрочка']);

  expect(getLabels(searchApps(catalog, query))).toEqual(expectedLabels);
});
