import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useCachedDocument, useCollection } from './documents.js';
import { createSetRequest, useOperation } from './operations.js';

/** Returns the partners of `type`, or all partners without it. */
export function usePartners(type) {
  const { documents, isLoading } = useCollection('partners');
  const partners = useMemo(
    () =>
      type ? documents.filter(partner => partner.type === type) : documents,
    [documents, type],
  );
  return { partners, isLoading };
}

export function usePartnerName(partnerId) {
  const { t } = useTranslation();
  return (
    useCachedDocument('partners', partnerId)?.name ?? t('common.unknownPartner')
  );
}

export function useSavePartner() {
  return useOperation((values, { user, t }) =>
    createSetRequest({
      collectionName: 'partners',
      values,
      user,
      creationFields: { createdBy: user.id },
      summary: {
        title: values.name,
        description: t(
          `partners.${values.baseVersion === 0 ? 'new' : 'edited'}.${values.type}`,
        ),
      },
    }),
  );
}
