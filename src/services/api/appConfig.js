import { useCachedDocument } from './documents.js';

export function useCompany() {
  return useCachedDocument('appConfig', 'company');
}
