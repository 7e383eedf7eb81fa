import { useState } from 'react';
import { AppText } from '../AppText.jsx';
import { Icon } from '../Icon.jsx';
import { BaseTextInput } from './BaseTextInput.jsx';
import { FieldLayout, FieldOutline } from './FieldFrame.jsx';
import { useSequencedInput } from './InputSequence.jsx';

/**
 * The text input of form field `name`. `suffix` is text and `trailing` an element at its right.
 * The return key moves to the next field, unless `enterKeyHint` names another action.
 */
export function TextField({
  form,
  name,
  label,
  hint,
  icon,
  suffix,
  trailing,
  ...inputProps
}) {
  const { value, error, setValue, markTouched } = form.getField(name);
  const { inputRef, focusNextInput } = useSequencedInput();
  const [isFocused, setIsFocused] = useState(false);
  const isSequenced = !inputProps.multiline && !inputProps.enterKeyHint;

  function handleBlur() {
    setIsFocused(false);
    markTouched();
  }

  return (
    <FieldLayout label={label} hint={hint} error={error} isFocused={isFocused}>
      <FieldOutline isFocused={isFocused} hasError={Boolean(error)}>
        {icon && <Icon icon={icon} />}
        <BaseTextInput
          ref={inputRef}
          aria-label={label}
          value={value ?? ''}
          onChangeText={setValue}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          {...(isSequenced && {
            enterKeyHint: 'next',
            submitBehavior: 'submit',
            onSubmitEditing: focusNextInput,
          })}
          {...inputProps}
        />
        {Boolean(suffix) && <AppText color="textTertiary">{suffix}</AppText>}
        {trailing}
      </FieldOutline>
    </FieldLayout>
  );
}
