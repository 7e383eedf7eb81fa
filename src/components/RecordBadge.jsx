import ArchiveIcon from 'lucide-react-native/icons/archive';
import BanIcon from 'lucide-react-native/icons/ban';
import CalendarIcon from 'lucide-react-native/icons/calendar';
import CheckIcon from 'lucide-react-native/icons/check';
import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import ClockIcon from 'lucide-react-native/icons/clock';
import HourglassIcon from 'lucide-react-native/icons/hourglass';
import MapPinOffIcon from 'lucide-react-native/icons/map-pin-off';
import PencilIcon from 'lucide-react-native/icons/pencil';
import ShipIcon from 'lucide-react-native/icons/ship';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import TruckIcon from 'lucide-react-native/icons/truck';
import UndoIcon from 'lucide-react-native/icons/undo-2';
import XIcon from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Badge } from './Badge.jsx';

const APPEARANCE_BY_STATUS = {
  draft: { tone: 'neutral', icon: PencilIcon },
  cancelled: { tone: 'neutral', icon: BanIcon },
  archived: { tone: 'neutral', icon: ArchiveIcon },
  returned: { tone: 'neutral', icon: UndoIcon },
  pending: { tone: 'neutral', icon: ClockIcon },
  approved: { tone: 'info', icon: CheckIcon },
  scheduled: { tone: 'info', icon: CalendarIcon },
  planned: { tone: 'info', icon: CalendarIcon },
  dispatched: { tone: 'progress', icon: TruckIcon },
  delivered: { tone: 'success', icon: CheckIcon },
  qc_passed: { tone: 'success', icon: CheckIcon },
  shipped: { tone: 'success', icon: ShipIcon },
  done: { tone: 'success', icon: CheckIcon },
  submitted: { tone: 'warning', icon: HourglassIcon },
  qc_pending: { tone: 'warning', icon: HourglassIcon },
  lowStock: { tone: 'warning', icon: TriangleAlertIcon },
  noLocation: { tone: 'warning', icon: MapPinOffIcon },
  balanceDue: { tone: 'warning', icon: HourglassIcon },
  unconfirmed: { tone: 'warning', icon: TriangleAlertIcon },
  rejected: { tone: 'critical', icon: XIcon },
  qc_failed: { tone: 'critical', icon: XIcon },
  missed: { tone: 'critical', icon: XIcon },
  overdue: { tone: 'critical', icon: ClockIcon },
  outOfStock: { tone: 'critical', icon: CircleAlertIcon },
  notSent: { tone: 'critical', icon: CircleAlertIcon },
  conflict: { tone: 'critical', icon: CircleAlertIcon },
};

export function RecordBadge({ status }) {
  const { t } = useTranslation();
  return (
    <Badge label={t(`statuses.${status}`)} {...APPEARANCE_BY_STATUS[status]} />
  );
}
