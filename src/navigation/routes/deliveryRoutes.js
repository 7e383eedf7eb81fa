import { ChallanDetailScreen } from '../../screens/Challans/ChallanDetailScreen.jsx';
import { ChallanFormScreen } from '../../screens/Challans/ChallanFormScreen.jsx';
import { DeliveryFormSheet } from '../../screens/Challans/DeliveryFormSheet.jsx';
import { ReturnFormScreen } from '../../screens/Challans/ReturnFormScreen.jsx';
import { RequestDetailScreen } from '../../screens/Requests/RequestDetailScreen.jsx';
import { RequestFormScreen } from '../../screens/Requests/RequestFormScreen.jsx';
import { RequestRejectionSheet } from '../../screens/Requests/RequestRejectionSheet.jsx';
import { SlotFormSheet } from '../../screens/Schedule/SlotFormSheet.jsx';

export const DELIVERY_ROUTES = [
  { name: 'RequestDetail', component: RequestDetailScreen },
  { name: 'RequestForm', component: RequestFormScreen },
  { name: 'RequestRejection', component: RequestRejectionSheet, isSheet: true },
  { name: 'SlotForm', component: SlotFormSheet, isSheet: true },
  { name: 'ChallanDetail', component: ChallanDetailScreen },
  { name: 'ChallanForm', component: ChallanFormScreen },
  { name: 'DeliveryForm', component: DeliveryFormSheet, isSheet: true },
  { name: 'ReturnForm', component: ReturnFormScreen },
];
