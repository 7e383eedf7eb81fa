import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, RADII } from '../../theme/index.js';
import { Card } from '../Card.jsx';
import { Column, Row } from '../layout/Stack.jsx';

/** Announces its `children`, which are SkeletonCards, as one loading indicator. */
export function Skeleton({ children }) {
  const { t } = useTranslation();
  return (
    <Column
      gap="sm"
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
    >
      {children}
    </Column>
  );
}

export function SkeletonCard({ style }) {
  const styles = useStyles();
  return (
    <Card gap="md" style={style}>
      <Row justify="space-between">
        <View style={[styles.bar, styles.title]} />
        <View style={[styles.bar, styles.value]} />
      </Row>
      <View style={[styles.bar, styles.subtitle]} />
    </Card>
  );
}

export function ListSkeleton({ rowCount = 7 }) {
  return (
    <Skeleton>
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <SkeletonCard key={rowIndex} />
      ))}
    </Skeleton>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    height: 14,
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceMuted,
  },
  title: { width: '58%' },
  value: { width: '20%' },
  subtitle: { width: '40%', height: 10 },
}));
