import { useStore } from 'zustand';
import { useUserData } from './session.js';

export function useSyncState(selector) {
  return useStore(useUserData().syncState, selector);
}

export function useIsOnline() {
  return useSyncState(state => state.isOnline);
}

export function useRestartSync() {
  return useUserData().restartSync;
}
