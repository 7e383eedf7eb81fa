import { ExportDetailScreen } from '../../screens/Exports/ExportDetailScreen.jsx';
import { ExportFormScreen } from '../../screens/Exports/ExportFormScreen.jsx';
import { QcFormScreen } from '../../screens/Qc/QcFormScreen.jsx';
import { QcRejectionSheet } from '../../screens/Qc/QcRejectionSheet.jsx';

export const EXPORT_ROUTES = [
  { name: 'ExportDetail', component: ExportDetailScreen },
  { name: 'ExportForm', component: ExportFormScreen },
  { name: 'QcForm', component: QcFormScreen },
  { name: 'QcRejection', component: QcRejectionSheet, isSheet: true },
];
