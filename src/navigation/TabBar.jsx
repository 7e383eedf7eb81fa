import DashboardIcon from 'lucide-react-native/icons/layout-dashboard';
import MenuIcon from 'lucide-react-native/icons/menu';
import PackageIcon from 'lucide-react-native/icons/package';
import TruckIcon from 'lucide-react-native/icons/truck';
import UsersIcon from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../components/AppText.jsx';
import { CountBadge } from '../components/Badge.jsx';
import { Icon } from '../components/Icon.jsx';
import { Touchable } from '../components/Touchable.jsx';
import { useApprovalCounts } from '../services/api/decisionPoints.js';
import { usePendingOperationCount } from '../services/api/operations.js';
import { createThemedStyles, SPACING } from '../theme/index.js';

const ICONS_BY_TAB = {
  Dashboard: DashboardIcon,
  Partners: UsersIcon,
  Stock: PackageIcon,
  Logistics: TruckIcon,
  More: MenuIcon,
};

export function TabBar({ state, navigation, insets }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { requestCount, qcCount } = useApprovalCounts();
  const countsByTab = {
    Logistics: requestCount + qcCount,
    More: usePendingOperationCount(),
  };

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name, params }, tabIndex) => {
        const isSelected = tabIndex === state.index;
        const color = isSelected ? 'textLink' : 'textSecondary';
        const count = countsByTab[name] ?? 0;
        return (
          <Touchable
            key={key}
            role="tab"
            aria-label={t(`tabs.${name}`)}
            aria-valuetext={
              count > 0 ? t('tabs.waiting', { count }) : undefined
            }
            aria-selected={isSelected}
            onPress={() =>
              navigation.navigate(name, { segment: params?.segment })
            }
            style={styles.tab}
          >
            <View
              style={[styles.indicator, isSelected && styles.selectedIndicator]}
            >
              <Icon icon={ICONS_BY_TAB[name]} color={color} size={22} />
              {count > 0 && (
                <CountBadge
                  count={count}
                  background="destructive"
                  color="onDestructive"
                  style={styles.count}
                />
              )}
            </View>
            <AppText
              variant="caption"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.15}
            >
              {t(`tabs.${name}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: SPACING.sm },
  indicator: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 15,
    backgroundColor: colors.surface,
  },
  selectedIndicator: { backgroundColor: colors.infoBackground },
  count: { position: 'absolute', top: -SPACING.xs, left: 36 },
}));
