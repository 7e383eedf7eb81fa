import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatQuantity } from '#domain/numberFormat.js';
import { compareQuantities } from '#domain/quantity.js';
import { ListCard } from '../../components/Card.jsx';
import { ListItem } from '../../components/ListItem.jsx';
import { TitledSection } from '../../components/TitledSection.jsx';
import { useItemCommitments } from '../../services/api/commitments.js';
import { usePartnerName } from '../../services/api/partners.js';

const MAX_ROW_COUNT = 10;

function CommitmentRow({ commitment: { order, qty, route }, unit }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  return (
    <ListItem
      title={usePartnerName(order.customerId)}
      subtitle={order.number ?? t('statuses.pending')}
      value={formatQuantity(qty, unit)}
      status={order.status}
      onPress={() => navigation.navigate(...route)}
    />
  );
}

/** The requests and exports that commit stock of `item`, largest first. */
export function ItemCommitments({ item }) {
  const { t } = useTranslation();
  const commitments = [
    ...useItemCommitments('deliveryRequests', item.id).map(commitment => ({
      ...commitment,
      route: ['RequestDetail', { requestId: commitment.order.id }],
    })),
    ...useItemCommitments('exports', item.id).map(commitment => ({
      ...commitment,
      route: ['ExportDetail', { exportId: commitment.order.id }],
    })),
  ].sort((left, right) => compareQuantities(right.qty, left.qty));
  if (commitments.length === 0) {
    return null;
  }
  return (
    <TitledSection
      title={t('commitments.orders')}
      caption={
        commitments.length > MAX_ROW_COUNT &&
        t('commitments.largest', {
          rowCount: MAX_ROW_COUNT,
          totalCount: commitments.length,
        })
      }
    >
      <ListCard>
        {commitments.slice(0, MAX_ROW_COUNT).map(commitment => (
          <CommitmentRow
            key={commitment.order.id}
            commitment={commitment}
            unit={item.unit}
          />
        ))}
      </ListCard>
    </TitledSection>
  );
}
