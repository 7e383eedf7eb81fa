import { StyleSheet } from 'react-native';
import { AppText } from './AppText.jsx';
import { Card } from './Card.jsx';
import { Row } from './layout/Stack.jsx';
import { RecordBadge } from './RecordBadge.jsx';

const MAX_LARGE_TITLE_LENGTH = 32;

/** A long title is smaller, so that it does not fill the screen. */
export function RecordTitle({ title }) {
  return (
    <AppText
      variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}
      style={styles.shrinkable}
    >
      {title}
    </AppText>
  );
}

/** The first card of a detail screen. Empty entries of `statuses` are skipped. */
export function RecordSummary({ title, statuses, children }) {
  return (
    <Card>
      <Row justify="space-between" isWrapping>
        <RecordTitle title={title} />
        <Row gap="xs" isWrapping style={styles.shrinkable}>
          {statuses.filter(Boolean).map(status => (
            <RecordBadge key={status} status={status} />
          ))}
        </Row>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  shrinkable: { flexShrink: 1 },
});
