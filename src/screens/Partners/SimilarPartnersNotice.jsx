import { useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText.jsx';
import { Notice } from '../../components/feedback/Notice.jsx';
import { usePartners } from '../../services/api/partners.js';
import { useUserName } from '../../services/api/users.js';
import { joinDetails } from '../../utils/joinDetails.js';
import { findSimilarPartners } from './findSimilarPartners.js';

const MAX_LISTED_COUNT = 3;

function SimilarPartner({ partner }) {
  const { t } = useTranslation();
  const ownerName = useUserName(partner.ownerId);
  return (
    <AppText variant="bodySmall" color="warningText">
      {joinDetails(partner.name, t(`options.${partner.type}`), ownerName)}
    </AppText>
  );
}

/** Warns that `name` resembles that of a partner other than `partnerId`. */
export function SimilarPartnersNotice({ partnerId, name }) {
  const { t } = useTranslation();
  const { partners } = usePartners();
  const deferredName = useDeferredValue(name);
  const similarPartners = useMemo(
    () =>
      findSimilarPartners(partners, deferredName).filter(
        partner => partner.id !== partnerId,
      ),
    [partners, deferredName, partnerId],
  );
  if (similarPartners.length === 0) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      title={t('partners.similarTitle', { count: similarPartners.length })}
    >
      {similarPartners.slice(0, MAX_LISTED_COUNT).map(partner => (
        <SimilarPartner key={partner.id} partner={partner} />
      ))}
    </Notice>
  );
}
