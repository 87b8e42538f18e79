import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import activity from './en/activity.json';
import auth from './en/auth.json';
import common from './en/common.json';
import community from './en/community.json';
import dashboard from './en/dashboard.json';
import errors from './en/errors.json';
import notifications from './en/notifications.json';
import passes from './en/passes.json';
import profile from './en/profile.json';
import residents from './en/residents.json';
import shell from './en/shell.json';

const english = {
  activity,
  auth,
  common,
  community,
  dashboard,
  errors,
  notifications,
  passes,
  profile,
  residents,
  shell,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof english;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: english },
  defaultNS: 'common',
  initAsync: false,
  // React Native renders no HTML; escaping would show O'Neil as O&#39;Neil.
  interpolation: { escapeValue: false },
});
