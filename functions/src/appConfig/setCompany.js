import { setCompanySchema } from '../../domain/schemas/appConfig.js';

// Run only by the server console; no callable exposes it.
export const setCompany = {
  name: 'setCompany',
  schema: setCompanySchema,

  async execute({ transaction }, company) {
    await transaction.upsertDocument('appConfig', 'company', company);
    return company;
  },
};
