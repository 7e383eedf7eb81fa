import { i18n } from './index.js';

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
