import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { PressableField } from './FieldFrame.jsx';
import { OptionSheet } from './OptionSheet.jsx';

/** A field whose value is the `id` of an option. Other props are those of OptionSheet. */
export function SelectField({
  form,
  name,
  label,
  placeholder,
  hint,
  isDisabled,
  onSelect,
  ...sheetProps
}) {
  const { value, error, setValue } = form.getField(name);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedOption = value
    ? sheetProps.options.find(option => option.id === value)
    : undefined;

  function handleSelect(option) {
    setValue(option.id);
    onSelect?.(option);
  }

  return (
    <>
      <PressableField
        label={label}
        text={selectedOption && sheetProps.describeOption(selectedOption).title}
        placeholder={placeholder}
        icon={ChevronDownIcon}
        hint={hint}
        error={error}
        isDisabled={isDisabled}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={label}
          selectedId={value}
          onSelect={handleSelect}
          onClose={() => setIsSheetOpen(false)}
          {...sheetProps}
        />
      )}
    </>
  );
}
