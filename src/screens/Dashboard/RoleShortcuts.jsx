import { useNavigation } from '@react-navigation/native';
import ListChecksIcon from 'lucide-react-native/icons/list-checks';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import PlusIcon from 'lucide-react-native/icons/plus';
import ScanBarcodeIcon from 'lucide-react-native/icons/scan-barcode';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.jsx';
import { Column, Row } from '../../components/layout/Stack.jsx';

const ROUTE_NAMES_BY_ROLE = {
  sales: ['RequestForm', 'VisitForm'],
  warehouse: ['ItemScanner', 'StockCount'],
  manager: ['VisitForm', 'ItemScanner'],
  admin: ['VisitForm', 'ItemScanner'],
};

const ICONS_BY_ROUTE_NAME = {
  RequestForm: PlusIcon,
  VisitForm: MapPinIcon,
  ItemScanner: ScanBarcodeIcon,
  StockCount: ListChecksIcon,
};

export function RoleShortcuts({ role }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row align="stretch">
      {ROUTE_NAMES_BY_ROLE[role].map(routeName => (
        <Column key={routeName} isFlexible>
          <Button
            label={t(`dashboard.shortcuts.${routeName}`)}
            icon={ICONS_BY_ROUTE_NAME[routeName]}
            variant="surface"
            flex={1}
            onPress={() => navigation.navigate(routeName, {})}
          />
        </Column>
      ))}
    </Row>
  );
}
