// Every scheduled job. Each takes `{ database, now }`.

export { recountAllDecisionPoints } from './decisionPoints/recountDecisionPoints.js';
export { markMissedVisits } from './visits/markMissedVisits.js';
