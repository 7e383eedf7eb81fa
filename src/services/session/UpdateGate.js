import { compareVersions } from 'compare-versions';
import { createStore } from 'zustand/vanilla';
import { createMutex } from '../../utils/createMutex.js';
import { subscribeToDocument } from '../sync/serverQueries.js';

const MIN_VERSION_KEY = 'updateGate/minVersion';
const NO_MIN_VERSION = '0.0.0';

/**
 * Compares the installed version with the server's minimum. The stored minimum decides at launch;
 * a listener replaces it whenever the server answers.
 */
export class UpdateGate {
  state = createStore(() => ({
    isLoaded: false,
    isUpdateRequired: false,
    minVersion: null,
  }));
  #services;
  #unsubscribeFromConfig;
  #runExclusively = createMutex();

  constructor(services) {
    this.#services = services;
  }

  start() {
    const { firebase, crashReporter } = this.#services;
    const reportError = error => crashReporter.reportError(error);
    this.#runExclusively(() => this.#loadMinVersion()).catch(reportError);
    this.#unsubscribeFromConfig = subscribeToDocument(
      firebase.firestore,
      'appConfig/version',
      {
        onDocument: config =>
          this.#runExclusively(() =>
            this.#saveMinVersion(config?.minVersion ?? NO_MIN_VERSION),
          ).catch(reportError),
        onError: reportError,
      },
    );
  }

  stop() {
    this.#unsubscribeFromConfig();
  }

  async #loadMinVersion() {
    try {
      const minVersion = await this.#services.storage.getItem(MIN_VERSION_KEY);
      this.#applyMinVersion(minVersion ?? NO_MIN_VERSION);
    } finally {
      this.state.setState({ isLoaded: true });
    }
  }

  async #saveMinVersion(minVersion) {
    if (minVersion !== this.state.getState().minVersion) {
      this.#applyMinVersion(minVersion);
      await this.#services.storage.setItem(MIN_VERSION_KEY, minVersion);
    }
  }

  #applyMinVersion(minVersion) {
    const isUpdateRequired =
      compareVersions(this.#services.device.appVersion, minVersion) < 0;
    this.state.setState({ isUpdateRequired, minVersion });
  }
}
