import enPill from './en/pill.json';
import ruPill from './ru/pill.json';

export const RESOURCES = {
  en: { pill: enPill },
  ru: { pill: ruPill },
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: typeof RESOURCES.en;
  }
}
