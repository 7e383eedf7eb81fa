import { useNavigation } from '@react-navigation/native';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import LockIcon from 'lucide-react-native/icons/lock';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon.jsx';
import { ListItem } from '../../components/ListItem.jsx';
import { useAuthorization } from '../../hooks/useAuthorization.js';
import { useCalendar } from '../../hooks/useCalendar.js';
import { useUserName } from '../../services/api/users.js';
import { getPriceItemProps } from './priceChange.js';

export const PriceRow = memo(function PriceRow({ price }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRelativeDate } = useCalendar();
  const isOwner = useAuthorization()('writeSalesRecord', price);
  const openForm = () =>
    navigation.navigate('PriceForm', {
      marketEntityId: price.marketEntityId,
      priceId: price.id,
    });
  return (
    <ListItem
      isCard
      title={formatRelativeDate(price.observedOn)}
      subtitle={t('common.byUser', { userName: useUserName(price.ownerId) })}
      status={price.syncStatus}
      trailing={
        <Icon
          icon={isOwner ? ChevronRightIcon : LockIcon}
          color="textTertiary"
          size={16}
        />
      }
      onPress={isOwner ? openForm : undefined}
      {...getPriceItemProps(price)}
    />
  );
});
