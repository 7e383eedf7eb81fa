import { useNavigation } from '@react-navigation/native';
import ArrowDownLeftIcon from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRightIcon from 'lucide-react-native/icons/arrow-up-right';
import SlidersIcon from 'lucide-react-native/icons/sliders-horizontal';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { formatQuantity } from '#domain/numberFormat.js';
import { getBalanceChange } from '#domain/stock.js';
import { Avatar } from '../../components/Avatar.jsx';
import { ListItem } from '../../components/ListItem.jsx';
import { useCalendar } from '../../hooks/useCalendar.js';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen.js';
import { useCachedDocument } from '../../services/api/documents.js';
import { useUserName } from '../../services/api/users.js';
import { joinDetails, joinLines } from '../../utils/joinDetails.js';
import { formatBalanceChange } from './formatBalanceChange.js';

export const ICONS_BY_MOVEMENT_TYPE = {
  in: ArrowDownLeftIcon,
  out: ArrowUpRightIcon,
  adjust: SlidersIcon,
};

function getLinkedRoute({ refType, refId, itemId }, isItemShown) {
  if (refType === 'challan') {
    return ['ChallanDetail', { challanId: refId }];
  }
  if (refType === 'export') {
    return ['ExportDetail', { exportId: refId }];
  }
  return isItemShown ? ['ItemDetail', { itemId }] : undefined;
}

export const MovementRow = memo(function MovementRow({
  movement,
  isCard,
  isItemShown,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatInstantDate } = useCalendar();
  const isNarrow = useIsNarrowScreen();
  const userName = useUserName(movement.byUser);
  const item = useCachedDocument(
    'stockItems',
    isItemShown ? movement.itemId : undefined,
  );
  const { type, reason, reference, unit, balanceAfter, syncStatus } = movement;
  const linkedRoute = getLinkedRoute(movement, isItemShown);
  return (
    <ListItem
      isCard={isCard}
      leading={
        !isNarrow && (
          <Avatar
            icon={ICONS_BY_MOVEMENT_TYPE[type]}
            tone={type === 'in' ? 'success' : 'muted'}
            size={36}
          />
        )
      }
      title={reason}
      subtitle={joinLines(
        item?.code,
        joinDetails(
          formatInstantDate(movement.at),
          reference ?? (movement.byUser && userName),
        ),
      )}
      value={formatBalanceChange(getBalanceChange(movement), unit)}
      valueCaption={
        balanceAfter &&
        t('stock.balanceLeft', { quantity: formatQuantity(balanceAfter, unit) })
      }
      status={syncStatus}
      onPress={linkedRoute && (() => navigation.navigate(...linkedRoute))}
    />
  );
});
