import '@darbak/core/plural';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { about } from './ar/about';
import { account } from './ar/account';
import { alongRoute } from './ar/along-route';
import { common } from './ar/common';
import { commute } from './ar/commute';
import { favourites } from './ar/favourites';
import { map } from './ar/map';
import { navigation } from './ar/navigation';
import { onboarding } from './ar/onboarding';
import { prayer } from './ar/prayer';
import { reports } from './ar/reports';
import { route } from './ar/route';
import { search } from './ar/search';
import { settings } from './ar/settings';
import { smartAlerts } from './ar/smart-alerts';

const translation = {
  about,
  account,
  alongRoute,
  common,
  commute,
  favourites,
  map,
  navigation,
  onboarding,
  prayer,
  reports,
  route,
  search,
  settings,
  smartAlerts,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

const i18n = createInstance();
void i18n
  .use(initReactI18next)
  .init({ lng: 'ar', resources: { ar: { translation } }, interpolation: { escapeValue: false } });

/** For code outside components, which use `useTranslation`. */
export const { t } = i18n;
