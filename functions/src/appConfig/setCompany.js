import { setCompanySchema } from '../../domain/schemas/appConfig.js';

// Run only by the server console; no callable exposes it.
export const setCompany = {
  name: 'setCompany',
  schema: setCompanySchema,

  async execute({ transaction }, company) {
    // writeDocument updates only a document that the transaction has read.
    await transaction.getDocument('appConfig', 'company');
    transaction.writeDocument('appConfig', 'company', company);
    return company;
  },
};
