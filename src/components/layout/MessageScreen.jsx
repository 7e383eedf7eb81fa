import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { createThemedStyles, SPACING } from '../../theme/index.js';
import { AppText } from '../AppText.jsx';
import { Avatar } from '../Avatar.jsx';
import { Column } from './Stack.jsx';

/** A full screen that blocks the app with one message. `children` are its buttons. */
export function MessageScreen({ icon, tone, title, message, children }) {
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <Avatar icon={icon} tone={tone} size={88} />
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      </ScrollView>
      <Column gap="md" style={styles.actions}>
        {children}
      </Column>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.xl,
  },
  actions: { padding: SPACING.xl },
}));
