import moment from 'moment';
import { useTranslation } from 'react-i18next';
import DateTimePickerModal from 'react-native-modal-datetime-picker';

// The pickers show the phone's local time, so a date is converted in that zone and never through UTC.
const DATE_FORMAT = 'YYYY-MM-DD';
// No time zone changes its offset on this day, so each of its hours exists.
const HOUR_PICKER_DATE = '2025-01-15';

function PickerDialog(pickerProps) {
  const { t } = useTranslation();
  return (
    <DateTimePickerModal
      confirmTextIOS={t('common.save')}
      cancelTextIOS={t('common.cancel')}
      {...pickerProps}
    />
  );
}

/** `date`, `minDate`, `maxDate` and the argument of `onConfirm` are `YYYY-MM-DD` dates. */
export function NativeDatePicker({
  date,
  minDate,
  maxDate,
  onConfirm,
  ...dialogProps
}) {
  return (
    <PickerDialog
      mode="date"
      date={moment(date).toDate()}
      minimumDate={minDate ? moment(minDate).toDate() : undefined}
      maximumDate={maxDate ? moment(maxDate).endOf('day').toDate() : undefined}
      onConfirm={value => onConfirm(moment(value).format(DATE_FORMAT))}
      {...dialogProps}
    />
  );
}

/** Neither platform has a picker for whole hours, so the minutes are dropped. */
export function NativeHourPicker({ hour, onConfirm, ...dialogProps }) {
  return (
    <PickerDialog
      mode="time"
      date={moment(HOUR_PICKER_DATE).hour(hour).toDate()}
      minuteInterval={30}
      onConfirm={value => onConfirm(value.getHours())}
      {...dialogProps}
    />
  );
}
