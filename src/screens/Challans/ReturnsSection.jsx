import UndoIcon from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText.jsx';
import { Avatar } from '../../components/Avatar.jsx';
import { ListCard } from '../../components/Card.jsx';
import { Column, Row } from '../../components/layout/Stack.jsx';
import { LineRow } from '../../components/lines/LineRow.jsx';
import { TitledSection } from '../../components/TitledSection.jsx';
import { useCalendar } from '../../hooks/useCalendar.js';
import { useUserName } from '../../services/api/users.js';
import { SPACING } from '../../theme/index.js';
import { joinDetails } from '../../utils/joinDetails.js';

function ReturnCard({ goodsReturn: { reason, lines, byUser, at } }) {
  const { formatInstant } = useCalendar();
  const userName = useUserName(byUser);
  return (
    <ListCard>
      <Row gap="md" style={styles.header}>
        <Avatar icon={UndoIcon} tone="muted" size={36} />
        <Column isFlexible>
          <AppText variant="label">{reason}</AppText>
          <AppText variant="bodySmall" color="textTertiary">
            {joinDetails(formatInstant(at), userName)}
          </AppText>
        </Column>
      </Row>
      {lines.map(line => (
        <LineRow key={line.itemId} line={line} />
      ))}
    </ListCard>
  );
}

/** The returns against the challan of `request`. It renders nothing without any. */
export function ReturnsSection({ request }) {
  const { t } = useTranslation();
  if (request.returns.length === 0) {
    return null;
  }
  return (
    <TitledSection
      title={t('returns.title')}
      caption={request.isFullyReturned && t('returns.complete')}
    >
      {request.returns.map(goodsReturn => (
        <ReturnCard key={goodsReturn.id} goodsReturn={goodsReturn} />
      ))}
    </TitledSection>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: SPACING.md },
});
