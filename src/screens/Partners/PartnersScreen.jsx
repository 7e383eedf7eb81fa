import { useTranslation } from 'react-i18next';
import { SegmentedTab } from '../../components/layout/SegmentedTab.jsx';
import { MarketList } from '../Market/MarketList.jsx';
import { VisitList } from '../Visits/VisitList.jsx';
import { PartnerList } from './PartnerList.jsx';

const COMPONENTS_BY_SEGMENT = {
  customer: PartnerList,
  supplier: PartnerList,
  market: MarketList,
  visits: VisitList,
};

export function PartnersScreen() {
  const { t } = useTranslation();
  const segments = Object.entries(COMPONENTS_BY_SEGMENT).map(
    ([value, component]) => ({
      value,
      label: t(`partners.segments.${value}`),
      component,
    }),
  );
  return <SegmentedTab title={t('tabs.Partners')} segments={segments} />;
}
