import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);

/** Returns what the entry point passed to App, with `session`, `updateGate` and `connectivity`. */
export function useServices() {
  return useContext(ServicesContext);
}
