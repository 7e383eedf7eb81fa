import { StyleSheet } from 'react-native';
import { AppText } from './AppText.jsx';
import { Row } from './layout/Stack.jsx';
import { LinkButton } from './LinkButton.jsx';

/** A label and its value, which is a link with `onPress`. It renders nothing without a value. */
export function DetailRow({ label, value, color, onPress }) {
  if (value === null || value === undefined) {
    return null;
  }
  return (
    <Row gap="lg" align="flex-start" justify="space-between">
      <AppText
        variant="bodySmall"
        color={color ?? 'textTertiary'}
        style={styles.label}
      >
        {label}
      </AppText>
      {onPress ? (
        <LinkButton label={value} onPress={onPress} />
      ) : (
        <AppText
          variant="label"
          color={color}
          align="right"
          style={styles.value}
        >
          {value}
        </AppText>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { maxWidth: '65%' },
  value: { flex: 1 },
});
