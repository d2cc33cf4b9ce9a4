// Hermes has no Intl.PluralRules. Importing this module installs it, for i18next too.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/ar.js';

type PluralForms = Record<Intl.LDMLPluralRule, string>;

const pluralRules = new Intl.PluralRules('ar');

export function selectPluralForm(count: number, forms: PluralForms): string {
  return forms[pluralRules.select(count)];
}
