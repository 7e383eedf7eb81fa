import { StyleSheet } from 'react-native';
import { SPACING } from '../theme/index.js';
import { AppText } from './AppText.jsx';
import { Column, Row } from './layout/Stack.jsx';
import { LinkButton } from './LinkButton.jsx';

/** Beside the title is `caption`, or the link `action`: `{ label, icon?, onPress }`. */
export function TitledSection({ title, caption, action, children }) {
  return (
    <Column gap="sm">
      <Row justify="space-between" style={styles.header}>
        <AppText role="heading" variant="heading" style={styles.title}>
          {title}
        </AppText>
        {Boolean(caption) && (
          <AppText variant="bodySmall" color="textTertiary">
            {caption}
          </AppText>
        )}
        {action && <LinkButton {...action} />}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.xs },
  title: { flexShrink: 1 },
});
