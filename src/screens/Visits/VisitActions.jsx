import { useNavigation } from '@react-navigation/native';
import CalendarPlusIcon from 'lucide-react-native/icons/calendar-plus';
import NotebookPenIcon from 'lucide-react-native/icons/notebook-pen';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.jsx';
import { ActionBar } from '../../components/layout/ActionBar.jsx';
import { CheckInButton } from './CheckInButton.jsx';
import { useVisitState } from './useVisitState.js';

/** The user's next action on `visit`. */
export function VisitActions({ visit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, isToday, isOwner, replannedVisitId } = useVisitState(visit);
  const visitId = visit.id;
  return (
    <ActionBar>
      {isOwner && status === 'planned' && (
        <CheckInButton
          visitId={visitId}
          variant={isToday ? 'primary' : 'outline'}
          flex={1}
        />
      )}
      {isOwner && status === 'done' && (
        <Button
          label={t(
            visit.outcome ? 'visits.outcome.edit' : 'visits.outcome.add',
          )}
          icon={NotebookPenIcon}
          variant={visit.outcome ? 'outline' : 'primary'}
          flex={1}
          onPress={() => navigation.navigate('OutcomeForm', { visitId })}
        />
      )}
      {isOwner && status === 'missed' && !replannedVisitId && (
        <Button
          label={t('visits.replan.action')}
          icon={CalendarPlusIcon}
          flex={1}
          onPress={() => navigation.navigate('ReplanForm', { visitId })}
        />
      )}
      {replannedVisitId && (
        <Button
          label={t('visits.replan.open')}
          variant="outline"
          flex={1}
          onPress={() =>
            navigation.push('VisitDetail', { visitId: replannedVisitId })
          }
        />
      )}
    </ActionBar>
  );
}
