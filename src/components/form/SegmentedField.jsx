import { SegmentedControl } from '../SegmentedControl.jsx';
import { FieldLayout } from './FieldFrame.jsx';

export function SegmentedField({ form, name, label, hint, options }) {
  const { value, error, setValue } = form.getField(name);
  return (
    <FieldLayout label={label} hint={hint} error={error}>
      <SegmentedControl options={options} value={value} onChange={setValue} />
    </FieldLayout>
  );
}
