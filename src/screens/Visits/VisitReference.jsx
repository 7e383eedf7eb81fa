import { ListCard } from '../../components/Card.jsx';
import { ListItem } from '../../components/ListItem.jsx';
import { useCalendar } from '../../hooks/useCalendar.js';
import { usePartnerName } from '../../services/api/partners.js';
import { joinDetails } from '../../utils/joinDetails.js';

/** Names, at the top of a form, the visit that the form is about. */
export function VisitReference({ visit }) {
  const { formatRelativeDate } = useCalendar();
  return (
    <ListCard isInset>
      <ListItem
        title={usePartnerName(visit.partnerId)}
        subtitle={joinDetails(formatRelativeDate(visit.date), visit.purpose)}
      />
    </ListCard>
  );
}
