import CalendarXIcon from 'lucide-react-native/icons/calendar-x';
import ClipboardCheckIcon from 'lucide-react-native/icons/clipboard-check';
import PackageIcon from 'lucide-react-native/icons/package';
import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import ShieldXIcon from 'lucide-react-native/icons/shield-x';
import TruckIcon from 'lucide-react-native/icons/truck';

const SEVERITIES = ['critical', 'warn', 'info'];

const OWN_KIND_BY_ROLE = {
  manager: 'pending_approval',
  admin: 'pending_approval',
  warehouse: 'low_stock',
  sales: 'missed_visit',
};

const ICONS_BY_CARD_TYPE = {
  low_stock: PackageIcon,
  pending_approval_requests: ClipboardCheckIcon,
  pending_approval_qc: ShieldCheckIcon,
  overdue_delivery: TruckIcon,
  qc_failed: ShieldXIcon,
  missed_visit: CalendarXIcon,
};

const LISTS_BY_COLLECTION = {
  stockItems: { tab: 'Stock' },
  deliveryRequests: { tab: 'Logistics', segment: 'requests' },
  exports: { tab: 'Logistics', segment: 'exports' },
  visitPlans: { tab: 'Partners', segment: 'visits' },
};

function createCard(decisionPoint) {
  const type =
    decisionPoint.kind === 'pending_approval'
      ? decisionPoint.id
      : decisionPoint.kind;
  return {
    ...decisionPoint,
    type,
    icon: ICONS_BY_CARD_TYPE[type],
    ...LISTS_BY_COLLECTION[decisionPoint.filter.collection],
  };
}

/** Returns the cards with a count: the role's own work first, then the others by severity. */
export function getOrderedCards(decisionPoints, role) {
  const cards = decisionPoints
    .filter(decisionPoint => decisionPoint.count > 0)
    .map(createCard)
    .sort(
      (left, right) =>
        SEVERITIES.indexOf(left.severity) -
          SEVERITIES.indexOf(right.severity) || right.count - left.count,
    );
  const ownCard = cards.find(card => card.kind === OWN_KIND_BY_ROLE[role]);
  return ownCard ? [ownCard, ...cards.filter(card => card !== ownCard)] : cards;
}
