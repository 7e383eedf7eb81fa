import CalendarIcon from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCalendar } from '../../hooks/useCalendar.js';
import { useServices } from '../../hooks/useServices.js';
import { PressableField } from './FieldFrame.jsx';

/** The value, `minDate` and `maxDate` are `YYYY-MM-DD` dates. */
export function DateField({ form, name, minDate, maxDate, ...fieldProps }) {
  const { t } = useTranslation();
  const { NativeDatePicker } = useServices();
  const { today, formatLongDate } = useCalendar();
  const { value, error, setValue } = form.getField(name);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function handleConfirm(date) {
    setIsPickerOpen(false);
    setValue(date);
  }

  return (
    <>
      <PressableField
        text={value && formatLongDate(value)}
        placeholder={t('common.chooseDate')}
        icon={CalendarIcon}
        error={error}
        onPress={() => setIsPickerOpen(true)}
        {...fieldProps}
      />
      <NativeDatePicker
        isVisible={isPickerOpen}
        date={value || today}
        minDate={minDate}
        maxDate={maxDate}
        onConfirm={handleConfirm}
        onCancel={() => setIsPickerOpen(false)}
      />
    </>
  );
}
