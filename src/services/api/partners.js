import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSaveContact } from './contacts.js';
import { useCachedDocument, useCollection } from './documents.js';
import { createSetRequest, useOperation } from './operations.js';
import { useSaveWithChild } from './ownedDocuments.js';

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

/** The values may include the first `contact` of a new partner. */
export function useSavePartner() {
  const saveContact = useSaveContact();
  const savePartner = useOperation((values, { user, t }) =>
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
  const saveWithContact = useSaveWithChild(
    savePartner,
    saveContact,
    'contacts',
  );
  return ({ contact, ...partner }) =>
    saveWithContact(partner, contact && { ...contact, partnerId: partner.id });
}

function usePartnerOperation(callableName) {
  return useOperation(({ partner, ...payload }, { t }) => ({
    method: 'call',
    path: callableName,
    body: { partnerId: partner.id, ...payload },
    documentPath: `partners/${partner.id}`,
    summary: {
      title: partner.name,
      description: t(`partners.operations.${callableName}`),
    },
    isQueueable: false,
  }));
}

export function useDeletePartner() {
  return usePartnerOperation('deletePartner');
}

export function useTransferPartner() {
  return usePartnerOperation('transferPartner');
}
