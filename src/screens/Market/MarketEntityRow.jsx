import { useNavigation } from '@react-navigation/native';
import FactoryIcon from 'lucide-react-native/icons/factory';
import TagIcon from 'lucide-react-native/icons/tag';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar.jsx';
import { ListItem } from '../../components/ListItem.jsx';
import { useCalendar } from '../../hooks/useCalendar.js';
import { usePriceHistory } from '../../services/api/priceObservations.js';
import { joinDetails } from '../../utils/joinDetails.js';
import { getPriceItemProps } from './priceChange.js';

const AVATARS_BY_KIND = {
  brand: { icon: TagIcon, tone: 'info' },
  competitor: { icon: FactoryIcon, tone: 'progress' },
};

export const MarketEntityRow = memo(function MarketEntityRow({
  entity,
  isCard,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRelativeDate } = useCalendar();
  const [latestPrice] = usePriceHistory(entity.id).prices;
  return (
    <ListItem
      isCard={isCard}
      leading={<Avatar {...AVATARS_BY_KIND[entity.kind]} />}
      title={entity.name}
      subtitle={joinDetails(
        t(`options.${entity.kind}`),
        latestPrice
          ? formatRelativeDate(latestPrice.observedOn)
          : t('prices.none'),
      )}
      status={entity.syncStatus ?? latestPrice?.syncStatus}
      onPress={() =>
        navigation.navigate('MarketEntityDetail', { marketEntityId: entity.id })
      }
      {...(latestPrice && getPriceItemProps(latestPrice))}
    />
  );
});
