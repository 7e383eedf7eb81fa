import { assertBaseVersion } from '../../domain/contentVersion.js';
import {
  getNewExportFields,
  isInspectionVoided,
  VOIDED_INSPECTION_FIELDS,
} from '../../domain/exports.js';
import { assertActionAllowed } from '../../domain/permissions.js';
import { saveExportSchema } from '../../domain/schemas/exports.js';
import { getDocumentResult } from '../operations/documentResult.js';
import { assertOrderReferences } from '../operations/references.js';
import { assertExportTransition, writeExport } from './exportDocument.js';

export const saveExport = {
  name: 'saveExport',
  action: 'writeExport',
  schema: saveExportSchema,
  getPrefetchPaths: ({ id, customerId }) => [
    `exports/${id}`,
    `partners/${customerId}`,
  ],

  async execute(context, { id, baseVersion, ...content }) {
    const { transaction, user } = context;
    const storedExport = await transaction.getDocument('exports', id);
    if (storedExport) {
      assertActionAllowed(user, 'writeExport', storedExport);
      assertExportTransition(storedExport, 'edit');
    } else {
      transaction.writeDocument('exports', id, getNewExportFields(context));
    }
    assertBaseVersion(storedExport, baseVersion);
    await assertOrderReferences(transaction, content);

    const exportOrder = transaction.writeContent('exports', id, content);
    return getDocumentResult(
      isInspectionVoided(storedExport, content.lines)
        ? writeExport(
            context,
            exportOrder,
            VOIDED_INSPECTION_FIELDS,
            'lines_changed',
          )
        : writeExport(context, exportOrder, {}),
    );
  },
};
