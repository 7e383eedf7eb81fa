import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { getExportStage } from '#domain/exports.js';
import { getDateInZone } from '#domain/time.js';
import { AppText } from '../../components/AppText.jsx';
import { ListItem } from '../../components/ListItem.jsx';
import { useCalendar } from '../../hooks/useCalendar.js';
import { usePartnerName } from '../../services/api/partners.js';
import { getCountryName } from '../../utils/countryNames.js';
import { joinDetails } from '../../utils/joinDetails.js';
import { useExportStatuses } from './useExportStatuses.js';

/** Returns the destination and date of an export: `Sri Lanka · Ships 19 Jan`. */
export function useShipmentText({ destination, shipDate, shippedAt }) {
  const { t } = useTranslation();
  const { timeZone, formatCalendarDate } = useCalendar();
  const date = shippedAt ? getDateInZone(shippedAt, timeZone) : shipDate;
  return joinDetails(
    getCountryName(destination),
    t(shippedAt ? 'exports.shippedOn' : 'exports.shipsOn', {
      date: formatCalendarDate(date),
    }),
  );
}

export const ExportRow = memo(function ExportRow({ exportOrder }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListItem
      isCard
      title={usePartnerName(exportOrder.customerId)}
      subtitle={joinDetails(exportOrder.number, useShipmentText(exportOrder))}
      status={useExportStatuses(exportOrder).at(-1)}
      onPress={() =>
        navigation.navigate('ExportDetail', { exportId: exportOrder.id })
      }
    >
      {getExportStage(exportOrder) === 'awaiting_review' && (
        <AppText variant="label" color="warningText">
          {t('exports.awaitingReview')}
        </AppText>
      )}
    </ListItem>
  );
});
