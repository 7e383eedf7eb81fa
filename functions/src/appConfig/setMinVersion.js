import { compareVersions } from 'compare-versions';
import { createPreconditionError } from '../../domain/OperationError.js';
import { setMinVersionSchema } from '../../domain/schemas/appConfig.js';

export const setMinVersion = {
  name: 'setMinVersion',
  action: 'administerSystem',
  schema: setMinVersionSchema,

  async execute({ transaction }, { minVersion, latestVersion }) {
    if (compareVersions(minVersion, latestVersion) > 0) {
      throw createPreconditionError(
        'min_version_above_latest',
        `minVersion ${minVersion} is above latestVersion ${latestVersion}, which would block every phone.`,
      );
    }
    await transaction.upsertDocument('appConfig', 'version', {
      minVersion,
      latestVersion,
    });
    return { minVersion, latestVersion };
  },
};
