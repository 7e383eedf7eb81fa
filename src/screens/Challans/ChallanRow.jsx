import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ListItem } from '../../components/ListItem.jsx';
import { useCalendar } from '../../hooks/useCalendar.js';
import { useCachedDocument } from '../../services/api/documents.js';
import { usePartnerName } from '../../services/api/partners.js';
import { joinDetails } from '../../utils/joinDetails.js';

/** As a card it leads with the customer; inside a request's detail, with the number. */
export const ChallanRow = memo(function ChallanRow({ challan, isCard }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatInstantDate } = useCalendar();
  const customerName = usePartnerName(challan.customerId);
  const request = useCachedDocument('deliveryRequests', challan.requestId);
  const status = request?.isFullyReturned ? 'returned' : challan.status;
  return (
    <ListItem
      isCard={isCard}
      title={isCard ? customerName : (challan.number ?? t('challans.draft'))}
      subtitle={joinDetails(
        isCard && (challan.number ?? challan.requestNumber),
        formatInstantDate(challan.dispatchedAt ?? challan.createdAt),
        challan.vehicle,
      )}
      status={challan.syncStatus ?? status}
      onPress={() =>
        navigation.navigate('ChallanDetail', { challanId: challan.id })
      }
    />
  );
});
