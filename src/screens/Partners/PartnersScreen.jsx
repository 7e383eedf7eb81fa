import { useTranslation } from 'react-i18next';
import { SegmentedTab } from '../../components/layout/SegmentedTab.jsx';
import { PartnerList } from './PartnerList.jsx';

export function PartnersScreen() {
  const { t } = useTranslation();
  const segments = [
    {
      value: 'customer',
      label: t('partners.segments.customer'),
      component: PartnerList,
    },
    {
      value: 'supplier',
      label: t('partners.segments.supplier'),
      component: PartnerList,
    },
  ];
  return <SegmentedTab title={t('tabs.Partners')} segments={segments} />;
}
