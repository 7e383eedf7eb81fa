import { useNavigation } from '@react-navigation/native';
import CalendarPlusIcon from 'lucide-react-native/icons/calendar-plus';
import CalendarXIcon from 'lucide-react-native/icons/calendar-x';
import ClockIcon from 'lucide-react-native/icons/clock';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getDateInZone } from '#domain/time.js';
import { AppText } from '../../components/AppText.jsx';
import { Card } from '../../components/Card.jsx';
import { Icon } from '../../components/Icon.jsx';
import { Column, Row } from '../../components/layout/Stack.jsx';
import { LinkButton } from '../../components/LinkButton.jsx';
import { ListItem } from '../../components/ListItem.jsx';
import { RecordBadge } from '../../components/RecordBadge.jsx';
import { useCalendar } from '../../hooks/useCalendar.js';
import { usePartnerName } from '../../services/api/partners.js';
import { useUserName } from '../../services/api/users.js';
import { SPACING } from '../../theme/index.js';
import { joinDetails } from '../../utils/joinDetails.js';
import { CheckInButton } from './CheckInButton.jsx';
import { useVisitState } from './useVisitState.js';
import { isCheckInWithoutLocation } from './visitLocations.js';

function CardFooter({ icon, text, children }) {
  return (
    <Row gap="xs" style={styles.footer}>
      <Icon icon={icon} size={16} />
      <AppText
        variant="bodySmall"
        color="textSecondary"
        numberOfLines={2}
        style={styles.footerText}
      >
        {text}
      </AppText>
      {children}
    </Row>
  );
}

function CheckInFooter({ visit }) {
  const { t } = useTranslation();
  const { timeZone, formatTime, formatInstant } = useCalendar();
  const isOnVisitDate = getDateInZone(visit.checkInAt, timeZone) === visit.date;
  const checkInText = t('visits.checkIn.doneAt', {
    time: isOnVisitDate
      ? formatTime(visit.checkInAt)
      : formatInstant(visit.checkInAt),
  });
  return isCheckInWithoutLocation(visit) ? (
    <CardFooter icon={ClockIcon} text={checkInText}>
      <RecordBadge status="noLocation" />
    </CardFooter>
  ) : (
    <CardFooter
      icon={MapPinIcon}
      text={joinDetails(checkInText, visit.outcome)}
    />
  );
}

// The actions are below the pressable row, because a screen reader cannot reach nested buttons.
export const VisitCard = memo(function VisitCard({ visit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, isToday, isOwner, replannedVisitId } = useVisitState(visit);
  const ownerName = useUserName(visit.ownerId);
  const visitId = visit.id;
  return (
    <Card gap={null} style={styles.card}>
      <ListItem
        title={usePartnerName(visit.partnerId)}
        subtitle={joinDetails(!isOwner && ownerName, visit.purpose)}
        status={visit.syncStatus ?? status}
        onPress={() => navigation.navigate('VisitDetail', { visitId })}
      />
      {status === 'done' && <CheckInFooter visit={visit} />}
      {status === 'missed' && (
        <CardFooter
          icon={replannedVisitId ? CalendarPlusIcon : CalendarXIcon}
          text={t(
            replannedVisitId ? 'visits.replan.done' : 'visits.checkIn.none',
          )}
        >
          {isOwner && !replannedVisitId && (
            <LinkButton
              label={t('visits.replan.action')}
              onPress={() => navigation.navigate('ReplanForm', { visitId })}
            />
          )}
        </CardFooter>
      )}
      {status === 'planned' && isToday && isOwner && (
        <Column style={styles.footer}>
          <CheckInButton visitId={visitId} />
        </Column>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
  footer: { marginTop: -SPACING.xs, paddingBottom: SPACING.md },
  footerText: { flex: 1 },
});
