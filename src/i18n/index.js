import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { VALIDATION_MESSAGES } from '#domain/validationMessages.js';
import common from './en/common.js';
import dashboard from './en/dashboard.js';
import deliveries from './en/deliveries.js';
import documents from './en/documents.js';
import exportOrders from './en/exports.js';
import market from './en/market.js';
import partners from './en/partners.js';
import session from './en/session.js';
import stock from './en/stock.js';
import visits from './en/visits.js';

const LANGUAGE = 'en';

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: LANGUAGE,
  resources: {
    [LANGUAGE]: { translation: { validation: VALIDATION_MESSAGES } },
  },
  initAsync: false,
  // React Native renders text as text. The document renderer does its own escaping.
  interpolation: { escapeValue: false },
});

// The bundles are merged deeply, so each feature adds its own `errors`, `events`, `fields` and `options`.
for (const bundle of [
  common,
  dashboard,
  deliveries,
  documents,
  exportOrders,
  market,
  partners,
  session,
  stock,
  visits,
]) {
  i18n.addResourceBundle(LANGUAGE, 'translation', bundle, true);
}

// i18next's own list format needs Intl.ListFormat, which Hermes lacks.
i18n.services.formatter.add('collectionList', collectionNames => {
  const labels = collectionNames.map(name => i18n.t(`partners.links.${name}`));
  return labels.length === 1
    ? labels[0]
    : i18n.t('partners.linkList', {
        leadingLabels: labels.slice(0, -1).join(', '),
        lastLabel: labels.at(-1),
      });
});
