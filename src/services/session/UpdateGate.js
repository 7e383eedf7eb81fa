import { compareVersions } from 'compare-versions';
import { createStore } from 'zustand/vanilla';
import { fetchDocument } from '../sync/serverQueries.js';

const MIN_VERSION_KEY = 'updateGate/minVersion';

/**
 * Compares the installed version with the server's minimum. The stored minimum decides at launch;
 * the server's is fetched in the background, and again on reconnect and foreground.
 */
export class UpdateGate {
  state = createStore(() => ({
    isLoaded: false,
    isUpdateRequired: false,
    minVersion: null,
  }));
  #services;
  #unsubscribeFromConnectivity;

  constructor(services) {
    this.#services = services;
  }

  async start() {
    const { storage, connectivity, crashReporter } = this.#services;
    this.#unsubscribeFromConnectivity = connectivity.subscribe(() =>
      this.#refreshMinVersion(),
    );
    try {
      this.#applyMinVersion(await storage.getItem(MIN_VERSION_KEY));
    } catch (error) {
      crashReporter.reportError(error);
      this.#applyMinVersion(null);
    }
    await this.#refreshMinVersion();
  }

  stop() {
    this.#unsubscribeFromConnectivity();
  }

  async #refreshMinVersion() {
    const { firebase, storage, connectivity, crashReporter } = this.#services;
    const { hasNetwork, isForeground } = connectivity.getState();
    if (!hasNetwork || !isForeground) {
      return;
    }
    try {
      const config = await fetchDocument(
        firebase.firestore,
        'appConfig/version',
      );
      const minVersion = config?.minVersion ?? '0.0.0';
      this.#applyMinVersion(minVersion);
      await storage.setItem(MIN_VERSION_KEY, minVersion);
    } catch (error) {
      // Without a connection, the stored minimum stays in force.
      if (error.code !== 'unavailable') {
        crashReporter.reportError(error);
      }
    }
  }

  #applyMinVersion(minVersion) {
    const isUpdateRequired =
      minVersion !== null &&
      compareVersions(this.#services.device.appVersion, minVersion) < 0;
    this.state.setState({ isLoaded: true, isUpdateRequired, minVersion });
  }
}
