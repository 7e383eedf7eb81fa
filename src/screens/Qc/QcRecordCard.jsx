import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import ChevronUpIcon from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getQcResult } from '#domain/qc.js';
import { Avatar } from '../../components/Avatar.jsx';
import { Badge } from '../../components/Badge.jsx';
import { ListCard } from '../../components/Card.jsx';
import { DetailRow } from '../../components/DetailRow.jsx';
import { Notice } from '../../components/feedback/Notice.jsx';
import { Icon } from '../../components/Icon.jsx';
import { Column, Row } from '../../components/layout/Stack.jsx';
import { ListItem } from '../../components/ListItem.jsx';
import { useCalendar } from '../../hooks/useCalendar.js';
import { useUserName } from '../../services/api/users.js';
import { SPACING } from '../../theme/index.js';
import { formatQcReading } from '../../utils/formatQcReading.js';
import { joinDetails } from '../../utils/joinDetails.js';
import { ShareQcReportButton } from '../Documents/ExportDocumentButtons.jsx';
import { QcRecordPhotos } from './QcRecordPhotos.jsx';
import { APPEARANCE_BY_RESULT } from './resultAppearance.js';

function CheckRow({ check }) {
  const { t } = useTranslation();
  const result = getQcResult([check]);
  return (
    <Row gap="md">
      <Column isFlexible>
        <DetailRow
          label={t(`qc.checks.${check.name}.label`)}
          value={formatQcReading(check) ?? ''}
        />
      </Column>
      <Row justify="flex-end" style={styles.result}>
        <Badge
          label={t(`qc.results.${result}`)}
          {...APPEARANCE_BY_RESULT[result]}
        />
      </Row>
    </Row>
  );
}

function ReviewNotice({ qcRecord }) {
  const { t } = useTranslation();
  const { result, approvedBy, rejectedBy, rejectReason } = qcRecord;
  const userName = useUserName(approvedBy ?? rejectedBy);
  return rejectedBy ? (
    <Notice
      tone="critical"
      title={t('qc.rejectedBy', { userName })}
      message={rejectReason}
    />
  ) : (
    <Notice
      tone={result === 'pass' ? 'success' : 'neutral'}
      title={t(`qc.approvedBy.${result}`, { userName })}
    />
  );
}

/** Only the record that counts starts expanded, so the photos of the others load on demand. */
export function QcRecordCard({ qcRecord, exportOrder, isNewest }) {
  const { t } = useTranslation();
  const { formatInstant } = useCalendar();
  const [isToggled, setIsToggled] = useState(false);
  const isVoided =
    isNewest &&
    exportOrder.qcRecordIds.includes(qcRecord.id) &&
    exportOrder.latestQcRecordId === null;
  const isCurrent = isNewest && !isVoided;
  const isExpanded = isCurrent !== isToggled;
  const { tone, icon } = APPEARANCE_BY_RESULT[qcRecord.result];

  return (
    <ListCard>
      <ListItem
        title={t(`qc.recordTitles.${qcRecord.result}`, {
          context: isCurrent ? undefined : 'earlier',
        })}
        subtitle={joinDetails(
          useUserName(qcRecord.ownerId),
          formatInstant(qcRecord.at),
        )}
        status={qcRecord.syncStatus ?? (qcRecord.rejectedBy && 'rejected')}
        leading={
          <Avatar
            icon={icon}
            tone={isCurrent && !qcRecord.rejectedBy ? tone : 'neutral'}
          />
        }
        trailing={<Icon icon={isExpanded ? ChevronUpIcon : ChevronDownIcon} />}
        onPress={() => setIsToggled(!isToggled)}
      >
        {isVoided && <Notice tone="warning" title={t('qc.voided')} />}
      </ListItem>
      {isExpanded && (
        <Column gap="md" style={styles.body}>
          <Column gap="sm">
            {qcRecord.checks.map(check => (
              <CheckRow key={check.name} check={check} />
            ))}
          </Column>
          {qcRecord.reviewedAt && <ReviewNotice qcRecord={qcRecord} />}
          <QcRecordPhotos qcRecord={qcRecord} />
          <ShareQcReportButton
            exportOrder={exportOrder}
            qcRecord={qcRecord}
            isCompact
          />
        </Column>
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  body: { paddingTop: SPACING.md, paddingBottom: SPACING.lg },
  result: { minWidth: 58 },
});
