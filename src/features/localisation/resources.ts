import enApps from './en/apps.json';
import enCommon from './en/common.json';
import enCustomise from './en/customise.json';
import enHelp from './en/help.json';
import enHome from './en/home.json';
import enPermissions from './en/permissions.json';
import enPill from './en/pill.json';
import enSettings from './en/settings.json';
import enShortcuts from './en/shortcuts.json';
import enTimer from './en/timer.json';
import ruApps from './ru/apps.json';
import ruCommon from './ru/common.json';
import ruCustomise from './ru/customise.json';
import ruHelp from './ru/help.json';
import ruHome from './ru/home.json';
import ruPermissions from './ru/permissions.json';
import ruPill from './ru/pill.json';
import ruSettings from './ru/settings.json';
import ruShortcuts from './ru/shortcuts.json';
import ruTimer from './ru/timer.json';

export const RESOURCES = {
  en: {
    apps: enApps,
    common: enCommon,
    customise: enCustomise,
    help: enHelp,
    home: enHome,
    permissions: enPermissions,
    pill: enPill,
    settings: enSettings,
    shortcuts: enShortcuts,
    timer: enTimer,
  },
  ru: {
    apps: ruApps,
    common: ruCommon,
    customise: ruCustomise,
    help: ruHelp,
    home: ruHome,
    permissions: ruPermissions,
    pill: ruPill,
    settings: ruSettings,
    shortcuts: ruShortcuts,
    timer: ruTimer,
  },
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: typeof RESOURCES.en;
  }
}
