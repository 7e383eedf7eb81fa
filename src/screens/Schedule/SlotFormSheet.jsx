import CalendarXIcon from 'lucide-react-native/icons/calendar-x';
import ClockIcon from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { findVehicleConflict } from '#domain/requests.js';
import { scheduleRequestSchema } from '#domain/schemas/requests.js';
import {
  getDateInZone,
  getHourInZone,
  getInstantInZone,
} from '#domain/time.js';
import { Button } from '../../components/Button.jsx';
import { Notice } from '../../components/feedback/Notice.jsx';
import { DateField } from '../../components/form/DateField.jsx';
import { PressableField } from '../../components/form/FieldFrame.jsx';
import { FormSheet } from '../../components/form/FormLayout.jsx';
import { useCalendar, useCurrentMinute } from '../../hooks/useCalendar.js';
import { useOperationForm } from '../../hooks/useOperationForm.js';
import { useServices } from '../../hooks/useServices.js';
import {
  useScheduleRequest,
  useUnscheduleRequest,
} from '../../services/api/deliveryRequests.js';
import { useCachedDocument } from '../../services/api/documents.js';
import { useScheduledRequests } from '../../services/api/schedule.js';
import { VehicleField } from '../Challans/VehicleField.jsx';
import { OrderReference } from '../Logistics/OrderReference.jsx';
import { formatHour } from './formatHour.js';
import { FIRST_WORKING_HOUR } from './SlotList.jsx';

function HourField({ form, name, label }) {
  const { NativeHourPicker } = useServices();
  const { value, setValue } = form.getField(name);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function handleConfirm(hour) {
    setIsPickerOpen(false);
    setValue(hour);
  }

  return (
    <>
      <PressableField
        label={label}
        text={`${formatHour(value)} – ${formatHour(value + 1)}`}
        icon={ClockIcon}
        onPress={() => setIsPickerOpen(true)}
      />
      <NativeHourPicker
        isVisible={isPickerOpen}
        hour={value}
        onConfirm={handleConfirm}
        onCancel={() => setIsPickerOpen(false)}
      />
    </>
  );
}

/** Returns the request's slot, or else the first slot of `preferredDate` that is not over. */
function getInitialSlot(request, preferredDate, now, timeZone) {
  const preferredStart = getInstantInZone(
    preferredDate,
    FIRST_WORKING_HOUR,
    timeZone,
  );
  const slotStart =
    request.slotStart ?? (preferredStart > now ? preferredStart : now);
  return {
    date: getDateInZone(slotStart, timeZone),
    hour: getHourInZone(slotStart, timeZone),
  };
}

/** Route parameters: `requestId`, and the `date` to propose. */
export function SlotFormSheet({ route }) {
  const { t } = useTranslation();
  const { requestId } = route.params;
  const { today, timeZone, formatCalendarDate } = useCalendar();
  const now = useCurrentMinute();
  const request = useCachedDocument('deliveryRequests', requestId);
  const [hasSlot] = useState(request.slotStart !== null);
  const scheduleRequest = useScheduleRequest();
  const unscheduleRequest = useUnscheduleRequest();
  const addSlotStart = values => ({
    ...values,
    slotStart: getInstantInZone(values.date, values.hour, timeZone),
  });
  const form = useOperationForm({
    initialValues: {
      requestId,
      baseVersion: request.contentVersion,
      vehicle: request.vehicle ?? '',
      ...getInitialSlot(
        request,
        route.params.date ?? request.requestedDate,
        now,
        timeZone,
      ),
    },
    schema: scheduleRequestSchema,
    getPayload: addSlotStart,
    onSubmit: (payload, { name }) =>
      name === 'unschedule'
        ? unscheduleRequest({ requestId, baseVersion: form.values.baseVersion })
        : scheduleRequest(payload),
    successText: t('schedule.saved'),
  });
  const { requests: dayRequests } = useScheduledRequests(form.values.date);
  const conflictingRequest = findVehicleConflict(
    { ...addSlotStart(form.values), id: requestId },
    dayRequests,
  );

  return (
    <FormSheet
      form={form}
      title={t(hasSlot ? 'schedule.changeSlot' : 'schedule.setSlot')}
      submitLabel={t('schedule.save')}
    >
      <OrderReference
        order={request}
        detail={t('requests.forDate', {
          date: formatCalendarDate(request.requestedDate),
        })}
      />
      <DateField
        form={form}
        name="date"
        label={t('fields.date')}
        minDate={today}
      />
      <HourField form={form} name="hour" label={t('schedule.time')} />
      <VehicleField form={form} enterKeyHint="done" />
      {conflictingRequest && (
        <Notice
          tone="warning"
          title={t('schedule.vehicleConflict', {
            number: conflictingRequest.number,
          })}
        />
      )}
      {hasSlot && (
        <Button
          label={t('schedule.remove')}
          icon={CalendarXIcon}
          variant="destructiveSurface"
          isCompact
          isBusy={form.runningAction === 'unschedule'}
          onPress={() =>
            form.submitForm({
              name: 'unschedule',
              skipsValidation: true,
              successText: t('schedule.removed'),
            })
          }
        />
      )}
    </FormSheet>
  );
}
