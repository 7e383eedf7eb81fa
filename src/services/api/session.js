import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../hooks/useServices.js';

/** Holds `{ user, userData }` for the screens behind the login. */
export const UserContext = createContext(null);

export function useSessionState() {
  return useStore(useServices().session.state);
}

export function useUpdateGateState() {
  return useStore(useServices().updateGate.state);
}

export function useCurrentUser() {
  return useContext(UserContext).user;
}

export function useUserData() {
  return useContext(UserContext).userData;
}
