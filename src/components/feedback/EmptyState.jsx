import CloudAlertIcon from 'lucide-react-native/icons/cloud-alert';
import CloudOffIcon from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/index.js';
import { describeError } from '../../utils/describeError.js';
import { AppText } from '../AppText.jsx';
import { Avatar } from '../Avatar.jsx';
import { Button } from '../Button.jsx';
import { Card } from '../Card.jsx';
import { Column } from '../layout/Stack.jsx';

/** `action`, if any, is `{ label, onPress }`. */
export function EmptyState({ icon, tone = 'info', title, message, action }) {
  return (
    <Card gap="lg" style={styles.card}>
      <Avatar icon={icon} tone={tone} size={72} />
      <Column gap="xs" style={styles.text}>
        <AppText variant="heading" align="center">
          {title}
        </AppText>
        <AppText variant="bodySmall" color="textSecondary" align="center">
          {message}
        </AppText>
      </Column>
      {action && (
        <Column style={styles.action}>
          <Button variant="tonal" {...action} />
        </Column>
      )}
    </Card>
  );
}

/** The one-line empty state of a section. */
export function EmptySection({ message }) {
  return (
    <Card>
      <AppText variant="bodySmall" color="textSecondary" align="center">
        {message}
      </AppText>
    </Card>
  );
}

export function LoadFailure({ error, onRetry }) {
  const { t } = useTranslation();
  const isOffline = error.details?.reason === 'no_connection';
  return (
    <EmptyState
      icon={isOffline ? CloudOffIcon : CloudAlertIcon}
      tone={isOffline ? 'neutral' : 'critical'}
      title={t('common.loadFailed')}
      message={describeError(error)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.xxl,
  },
  action: { minWidth: 160 },
  text: { alignSelf: 'stretch' },
});
