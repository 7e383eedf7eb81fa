import { ListCard } from '../../components/Card.jsx';
import { ListItem } from '../../components/ListItem.jsx';
import { usePartnerName } from '../../services/api/partners.js';
import { joinDetails } from '../../utils/joinDetails.js';

/** Names, at the top of a form, the request or challan that the form is about. */
export function OrderReference({ order, detail = order.address }) {
  return (
    <ListCard isInset>
      <ListItem
        title={usePartnerName(order.customerId)}
        subtitle={joinDetails(order.number, detail)}
      />
    </ListCard>
  );
}
