import { AppState } from 'react-native';
import { createConnectivityStore } from '../../store/connectivityStore.js';
import { SessionManager } from './SessionManager.js';
import { UpdateGate } from './UpdateGate.js';

/** Adds the app's long-lived state to the entry point's services. `startServices` returns its cleanup. */
export function createAppRuntime(entryServices) {
  const connectivity = createConnectivityStore();
  const session = new SessionManager({ ...entryServices, connectivity });
  const updateGate = new UpdateGate({ ...entryServices, connectivity });

  function startServices() {
    const unsubscribeFromNetwork = entryServices.network.subscribe(hasNetwork =>
      connectivity.updateState({ hasNetwork }),
    );
    const appStateSubscription = AppState.addEventListener('change', appState =>
      connectivity.updateState({ isForeground: appState !== 'background' }),
    );
    session.start();
    updateGate.start();
    return () => {
      unsubscribeFromNetwork();
      appStateSubscription.remove();
      session.stop();
      updateGate.stop();
    };
  }

  return {
    services: { ...entryServices, connectivity, session, updateGate },
    startServices,
  };
}
