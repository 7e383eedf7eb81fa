import { DeleteRecordButton } from '../feedback/DeleteRecordButton.jsx';
import { FormSheet } from './FormLayout.jsx';

/**
 * A FormSheet that offers Delete instead of Cancel until a value changes. `deletion` holds the props
 * of DeleteRecordButton, and is absent for a new record.
 */
export function DeletableFormSheet({ deletion, ...sheetProps }) {
  const deletionProps = deletion &&
    !sheetProps.form.isDirty && {
      secondaryAction: (
        <DeleteRecordButton variant="destructiveOutline" {...deletion} />
      ),
    };
  return <FormSheet {...sheetProps} {...deletionProps} />;
}
