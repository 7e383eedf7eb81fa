import MinusIcon from 'lucide-react-native/icons/minus';
import TrendingDownIcon from 'lucide-react-native/icons/trending-down';
import TrendingUpIcon from 'lucide-react-native/icons/trending-up';
import { formatPrice } from '#domain/prices.js';
import { i18n } from '../../i18n/index.js';

/** Returns the `{ label, tone, icon }` of a price's change, or null for the first in its currency. */
export function describePriceChange({ changePercent }) {
  if (changePercent === null) {
    return null;
  }
  if (changePercent === 0) {
    return {
      label: i18n.t('prices.unchanged'),
      tone: 'neutral',
      icon: MinusIcon,
    };
  }
  const percent = Math.abs(changePercent).toFixed(1);
  return changePercent > 0
    ? {
        label: i18n.t('prices.rise', { percent }),
        tone: 'success',
        icon: TrendingUpIcon,
      }
    : {
        label: i18n.t('prices.fall', { percent }),
        tone: 'critical',
        icon: TrendingDownIcon,
      };
}

/** Returns the ListItem props that show `price` above its change. */
export function getPriceItemProps(price) {
  const change = describePriceChange(price);
  return {
    value: formatPrice(price),
    ...(change && {
      valueCaption: change.label,
      valueCaptionColor: `${change.tone}Text`,
    }),
  };
}
