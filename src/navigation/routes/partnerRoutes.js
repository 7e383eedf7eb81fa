import { MarketEntityDetailScreen } from '../../screens/Market/MarketEntityDetailScreen.jsx';
import { MarketEntityFormScreen } from '../../screens/Market/MarketEntityFormScreen.jsx';
import { PriceFormSheet } from '../../screens/Market/PriceFormSheet.jsx';
import { ContactFormSheet } from '../../screens/Partners/ContactFormSheet.jsx';
import { PartnerDetailScreen } from '../../screens/Partners/PartnerDetailScreen.jsx';
import { PartnerFormScreen } from '../../screens/Partners/PartnerFormScreen.jsx';
import { TransferFormSheet } from '../../screens/Partners/TransferFormSheet.jsx';
import { CheckInFormSheet } from '../../screens/Visits/CheckInFormSheet.jsx';
import { OutcomeFormSheet } from '../../screens/Visits/OutcomeFormSheet.jsx';
import { ReplanFormSheet } from '../../screens/Visits/ReplanFormSheet.jsx';
import { VisitDetailScreen } from '../../screens/Visits/VisitDetailScreen.jsx';
import { VisitFormScreen } from '../../screens/Visits/VisitFormScreen.jsx';

export const PARTNER_ROUTES = [
  { name: 'PartnerDetail', component: PartnerDetailScreen },
  { name: 'PartnerForm', component: PartnerFormScreen },
  { name: 'PartnerTransfer', component: TransferFormSheet, isSheet: true },
  { name: 'ContactForm', component: ContactFormSheet, isSheet: true },
  { name: 'MarketEntityDetail', component: MarketEntityDetailScreen },
  { name: 'MarketEntityForm', component: MarketEntityFormScreen },
  { name: 'PriceForm', component: PriceFormSheet, isSheet: true },
  { name: 'VisitDetail', component: VisitDetailScreen },
  { name: 'VisitForm', component: VisitFormScreen },
  { name: 'CheckInForm', component: CheckInFormSheet, isSheet: true },
  { name: 'OutcomeForm', component: OutcomeFormSheet, isSheet: true },
  { name: 'ReplanForm', component: ReplanFormSheet, isSheet: true },
];
