import { PartnerFormSheet } from '../../screens/Partners/PartnerFormSheet.jsx';

export const PARTNER_ROUTES = [
  { name: 'PartnerForm', component: PartnerFormSheet, isSheet: true },
];
