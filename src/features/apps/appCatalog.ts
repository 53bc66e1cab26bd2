import type { InstalledApp } from '../../shared/native/NativeApps';
import { cleanLine } from '../../shared/text/cleanText';
import type { AppReference } from './allowedAppsSlice';

// ApplicationInfo.CATEGORY_SOCIAL.
const SOCIAL_CATEGORY = 4;
const COMBINING_MARKS = /[\u0300-\u036F]/g;

export type CatalogApp = AppReference & {
  isSuggested: boolean;
  isLaunchable: boolean;
  /** Computed once, so that a keystroke costs one substring test per app. */
  searchKey: string;
};

const getSearchKey = (text: string): string =>
  cleanLine(text).toLowerCase().normalize('NFD').replace(COMBINING_MARKS, '');

// On Hermes, localeCompare calls into Java for every comparison.
const compareApps = (a: CatalogApp, b: CatalogApp): number =>
  Number(a.searchKey > b.searchKey) - Number(a.searchKey < b.searchKey);

/** The installed apps in alphabetical order. */
export const buildAppCatalog = (installedApps: InstalledApp[]): CatalogApp[] =>
  installedApps
    .map(app => {
      const label = cleanLine(app.label) || app.packageName;
      return {
        packageName: app.packageName,
        label,
        isSuggested: app.isDefaultSms || app.category === SOCIAL_CATEGORY,
        isLaunchable: app.isLaunchable,
        searchKey: getSearchKey(label),
      };
    })
    .sort(compareApps);

export const sortSuggestedFirst = (apps: CatalogApp[]): CatalogApp[] => [
  ...apps.filter(app => app.isSuggested),
  ...apps.filter(app => !app.isSuggested),
];

/** Ignores case, accents and extra spaces. */
export const searchApps = (apps: CatalogApp[], query: string): CatalogApp[] => {
  const queryKey = getSearchKey(query);
  return queryKey === ''
    ? apps
    : apps.filter(app => app.searchKey.includes(queryKey));
};
