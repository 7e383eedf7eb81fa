import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, RADII } from '../../theme/index.js';
import { Card } from '../Card.jsx';
import { Column, Row } from '../layout/Stack.jsx';

export function ListSkeleton({ rowCount = 7 }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column
      gap="sm"
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
    >
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <Card key={rowIndex} gap="md">
          <Row justify="space-between">
            <View style={[styles.bar, styles.title]} />
            <View style={[styles.bar, styles.value]} />
          </Row>
          <View style={[styles.bar, styles.subtitle]} />
        </Card>
      ))}
    </Column>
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
