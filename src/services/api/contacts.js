import { createSetRequest, useOperation } from './operations.js';

export function useSaveContact() {
  return useOperation(({ partnerId, ...values }, { user, t }) =>
    createSetRequest({
      collectionName: 'contacts',
      values,
      user,
      creationFields: { partnerId },
      referencedPaths: [`partners/${partnerId}`],
      summary: {
        title: values.name,
        description: t(
          values.baseVersion === 0 ? 'contacts.new' : 'contacts.edited',
        ),
      },
    }),
  );
}
