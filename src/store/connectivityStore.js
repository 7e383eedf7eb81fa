import { shallow as isShallowEqual } from 'zustand/vanilla/shallow';
import { createStore } from 'zustand/vanilla';

/** The device's network and foreground state. Subscribers run only when a value changes. */
export function createConnectivityStore() {
  const store = createStore(() => ({ hasNetwork: true, isForeground: true }));
  return {
    getState: store.getState,
    subscribe: store.subscribe,
    updateState(changes) {
      if (
        !isShallowEqual(store.getState(), { ...store.getState(), ...changes })
      ) {
        store.setState(changes);
      }
    },
  };
}
