import { Chip, ChipRow } from '../Chip.jsx';
import { Column } from '../layout/Stack.jsx';
import { TextField } from './TextField.jsx';

/** A TextField above chips that fill it with one of `suggestions`. */
export function SuggestedTextField({ suggestions, ...fieldProps }) {
  const { value, setValue } = fieldProps.form.getField(fieldProps.name);
  return (
    <Column gap="sm">
      <TextField {...fieldProps} />
      {suggestions.length > 0 && (
        <ChipRow>
          {suggestions.map(suggestion => (
            <Chip
              key={suggestion}
              label={suggestion}
              isSelected={suggestion === value}
              onPress={() => setValue(suggestion)}
            />
          ))}
        </ChipRow>
      )}
    </Column>
  );
}
