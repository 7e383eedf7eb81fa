import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { findVehicleConflict } from '#domain/requests.js';
import { getHourInZone, getInstantInZone } from '#domain/time.js';
import { AppText } from '../../components/AppText.jsx';
import { Button } from '../../components/Button.jsx';
import { ErrorNotice } from '../../components/feedback/ErrorNotice.jsx';
import { Column, Row } from '../../components/layout/Stack.jsx';
import { useAuthorization } from '../../hooks/useAuthorization.js';
import { useCalendar } from '../../hooks/useCalendar.js';
import { useOperationAction } from '../../hooks/useOperationAction.js';
import { useScheduleRequest } from '../../services/api/deliveryRequests.js';
import { createThemedStyles, RADII, SPACING } from '../../theme/index.js';
import { formatHour } from './formatHour.js';
import { ScheduleEntry } from './ScheduleEntry.jsx';

export const FIRST_WORKING_HOUR = 9;
const LAST_WORKING_HOUR = 17;
// Dragging needs the height of every slot, so the day is capped instead of virtualized.
const COLLAPSED_ENTRY_COUNT = 3;

/** Returns the working hours, extended to include every hour in `usedHours`. */
function getVisibleHours(usedHours) {
  const firstHour = Math.min(FIRST_WORKING_HOUR, ...usedHours);
  const lastHour = Math.max(LAST_WORKING_HOUR, ...usedHours);
  return Array.from(
    { length: lastHour - firstHour + 1 },
    (_, index) => firstHour + index,
  );
}

/** The hourly slots of `date`. Dragging an entry to another slot reschedules it. */
export function SlotList({ date, requests }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isAllowed = useAuthorization();
  const { timeZone } = useCalendar();
  const scheduleRequest = useScheduleRequest();
  const { runOperation, runningAction, error } = useOperationAction();
  const [drag, setDrag] = useState(null);
  const [expandedHour, setExpandedHour] = useState(null);
  const heightsByHour = useRef({}).current;
  const getSlotHour = request => getHourInZone(request.slotStart, timeZone);
  const slotHours = requests.map(getSlotHour);
  const hours = getVisibleHours(slotHours);

  // `offsetY` is measured from the top of the request's own slot.
  function findTargetHour(request, offsetY) {
    const getSlotTop = slotHour =>
      hours
        .filter(hour => hour < slotHour)
        .reduce((top, hour) => top + heightsByHour[hour], 0);
    const positionY = getSlotTop(getSlotHour(request)) + offsetY;
    return hours.findLast(hour => getSlotTop(hour) <= positionY) ?? hours[0];
  }

  function handleDrag(request, offsetY) {
    const targetHour = findTargetHour(request, offsetY);
    setDrag(currentDrag =>
      currentDrag?.targetHour === targetHour
        ? currentDrag
        : { requestId: request.id, targetHour },
    );
  }

  function handleDrop(request, offsetY) {
    setDrag(null);
    const targetHour = findTargetHour(request, offsetY);
    if (targetHour !== getSlotHour(request)) {
      setExpandedHour(targetHour);
      const payload = {
        requestId: request.id,
        baseVersion: request.contentVersion,
        vehicle: request.vehicle,
        slotStart: getInstantInZone(date, targetHour, timeZone),
      };
      runOperation(
        'move',
        () => scheduleRequest(payload),
        t('schedule.moved', { time: formatHour(targetHour) }),
      );
    }
  }

  return (
    <Column>
      <ErrorNotice error={error} />
      {hours.map(hour => {
        const slotRequests = requests.filter(
          (_, index) => slotHours[index] === hour,
        );
        const visibleRequests =
          hour === expandedHour
            ? slotRequests
            : slotRequests.slice(0, COLLAPSED_ENTRY_COUNT);
        const hiddenCount = slotRequests.length - visibleRequests.length;
        const isDragSource = slotRequests.some(
          request => request.id === drag?.requestId,
        );
        const isDropTarget = drag?.targetHour === hour && !isDragSource;
        return (
          <Row
            key={hour}
            align="flex-start"
            onLayout={({ nativeEvent }) => {
              heightsByHour[hour] = nativeEvent.layout.height;
            }}
            style={[
              styles.slot,
              hour > hours[0] && styles.dividedSlot,
              isDragSource && styles.raisedSlot,
            ]}
          >
            <AppText
              variant="caption"
              color={isDropTarget ? 'textLink' : 'textTertiary'}
              isNumeric
              style={styles.hour}
            >
              {formatHour(hour)}
            </AppText>
            <Column
              gap="xs"
              isFlexible
              style={[
                styles.entries,
                isDragSource && styles.dragSource,
                isDropTarget && styles.dropTarget,
              ]}
            >
              {visibleRequests.map(request => (
                <ScheduleEntry
                  key={request.id}
                  request={request}
                  isDraggable={
                    isAllowed('scheduleRequest') &&
                    request.status === 'scheduled' &&
                    runningAction === null
                  }
                  targetHour={
                    request.id === drag?.requestId ? drag.targetHour : null
                  }
                  hasVehicleConflict={
                    request.status === 'scheduled' &&
                    Boolean(findVehicleConflict(request, slotRequests))
                  }
                  onDrag={offsetY => handleDrag(request, offsetY)}
                  onDrop={offsetY => handleDrop(request, offsetY)}
                />
              ))}
              {hiddenCount > 0 && (
                <Button
                  label={t('schedule.showMore', { count: hiddenCount })}
                  variant="surface"
                  isCompact
                  onPress={() => setExpandedHour(hour)}
                />
              )}
              {slotRequests.length === 0 && (
                <AppText
                  variant="bodySmall"
                  color="textTertiary"
                  style={styles.freeSlot}
                >
                  {t('schedule.freeSlot')}
                </AppText>
              )}
            </Column>
          </Row>
        );
      })}
    </Column>
  );
}

const useStyles = createThemedStyles(colors => ({
  slot: { paddingVertical: 3 },
  dividedSlot: { borderTopWidth: 1, borderColor: colors.divider },
  raisedSlot: { zIndex: 1 },
  hour: { minWidth: 40, paddingTop: 9 },
  entries: {
    borderWidth: 1,
    borderRadius: RADII.card,
    borderColor: colors.transparent,
  },
  dragSource: { backgroundColor: colors.surfaceMuted },
  dropTarget: {
    borderStyle: 'dashed',
    borderColor: colors.primary,
    backgroundColor: colors.infoBackground,
  },
  freeSlot: { paddingHorizontal: SPACING.md, paddingVertical: 6 },
}));
