import { useTranslation } from 'react-i18next';
import { SegmentedTab } from '../../components/layout/SegmentedTab.jsx';
import { useApprovalCounts } from '../../services/api/decisionPoints.js';
import { ChallanList } from '../Challans/ChallanList.jsx';
import { ExportList } from '../Exports/ExportList.jsx';
import { RequestList } from '../Requests/RequestList.jsx';
import { DaySchedule } from '../Schedule/DaySchedule.jsx';

export function LogisticsScreen() {
  const { t } = useTranslation();
  const { requestCount, qcCount } = useApprovalCounts();
  const segments = [
    {
      value: 'requests',
      label: t('requests.title'),
      count: requestCount,
      component: RequestList,
    },
    { value: 'schedule', label: t('schedule.title'), component: DaySchedule },
    { value: 'challans', label: t('challans.title'), component: ChallanList },
    {
      value: 'exports',
      label: t('exports.title'),
      count: qcCount,
      component: ExportList,
    },
  ];
  return <SegmentedTab title={t('tabs.Logistics')} segments={segments} />;
}
