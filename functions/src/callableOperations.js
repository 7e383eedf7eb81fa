// Every callable's operation, by callable name.
export { setMinVersion } from './appConfig/setMinVersion.js';
export { confirmDelivery } from './challans/confirmDelivery.js';
export { dispatchChallan } from './challans/dispatchChallan.js';
export { recordReturn } from './challans/recordReturn.js';
export { saveChallan } from './challans/saveChallan.js';
export { saveExport } from './exports/saveExport.js';
export * from './exports/statusOperations.js';
export { deletePartner } from './partners/deletePartner.js';
export { transferPartner } from './partners/transferPartner.js';
export * from './qc/recordOperations.js';
export * from './qc/reviewOperations.js';
export * from './requests/draftOperations.js';
export * from './requests/reviewOperations.js';
export * from './requests/scheduleOperations.js';
export { postMovement } from './stock/postMovement.js';
export { saveStockItem } from './stock/saveStockItem.js';
export { setRole } from './users/setRole.js';
export * from './visits/visitOperations.js';
