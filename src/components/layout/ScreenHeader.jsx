import { useNavigation } from '@react-navigation/native';
import ArrowLeftIcon from 'lucide-react-native/icons/arrow-left';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, SPACING } from '../../theme/index.js';
import { AppText } from '../AppText.jsx';
import { SyncBanner } from '../feedback/SyncBanner.jsx';
import { IconButton } from '../IconButton.jsx';
import { Column, Row } from './Stack.jsx';

function HeaderSurface({ children }) {
  const styles = useStyles();
  const { top: paddingTop } = useSafeAreaInsets();
  return (
    <>
      <View style={[styles.surface, { paddingTop }]}>{children}</View>
      <SyncBanner />
    </>
  );
}

/** The header of a pushed screen. `actions` are icon buttons. */
export function ScreenHeader({ title, actions }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <HeaderSurface>
      <Row gap={null} style={styles.screenHeader}>
        <IconButton
          icon={ArrowLeftIcon}
          label={t('common.back')}
          onPress={navigation.goBack}
        />
        <AppText
          role="heading"
          variant="heading"
          numberOfLines={1}
          style={styles.title}
        >
          {title}
        </AppText>
        {actions}
      </Row>
    </HeaderSurface>
  );
}

/** The header of a tab. `children` are its segments, search field and chips. */
export function TabHeader({ title, overline, action, children }) {
  const styles = useStyles();
  return (
    <HeaderSurface>
      <Column gap="sm" style={styles.tabHeader}>
        <Row style={styles.tabTitleRow}>
          <Column isFlexible>
            {Boolean(overline) && (
              <AppText variant="bodySmall" color="textTertiary">
                {overline}
              </AppText>
            )}
            <AppText role="heading" variant="title" numberOfLines={2}>
              {title}
            </AppText>
          </Column>
          {action}
        </Row>
        {children}
      </Column>
    </HeaderSurface>
  );
}

const useStyles = createThemedStyles(colors => ({
  surface: {
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  screenHeader: { minHeight: 56, paddingHorizontal: SPACING.xs },
  title: { flex: 1 },
  tabHeader: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
  tabTitleRow: { minHeight: 44 },
}));
