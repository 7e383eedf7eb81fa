import { StyleSheet } from 'react-native';
import {
  Skeleton,
  SkeletonCard,
} from '../../components/feedback/ListSkeleton.jsx';
import { Column, Row } from '../../components/layout/Stack.jsx';

export function DecisionPointSkeleton() {
  return (
    <Skeleton>
      <Row align="stretch" style={styles.grid}>
        <SkeletonCard style={styles.primaryCard} />
        <Column gap="sm" isFlexible>
          <SkeletonCard style={styles.secondaryCard} />
          <SkeletonCard style={styles.secondaryCard} />
        </Column>
      </Row>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  grid: { height: 184 },
  primaryCard: { width: '53%', justifyContent: 'flex-end' },
  secondaryCard: { flex: 1, justifyContent: 'center' },
});
