import { createPortal } from 'react-dom';

function PickerDialog({ isVisible, onConfirm, onCancel, ...inputProps }) {
  if (!isVisible) {
    return null;
  }

  function handleSubmit(event) {
    event.preventDefault();
    onConfirm(new FormData(event.target).get('value'));
  }

  return createPortal(
    <dialog ref={dialog => dialog?.showModal()} onCancel={onCancel}>
      <form onSubmit={handleSubmit}>
        <input name="value" required {...inputProps} /> <button>OK</button>{' '}
        <button type="button" onClick={onCancel}>
          Dismiss
        </button>
      </form>
    </dialog>,
    document.body,
  );
}

export function NativeDatePicker({ date, minDate, maxDate, ...dialogProps }) {
  return (
    <PickerDialog
      type="date"
      aria-label="Date picker"
      defaultValue={date}
      min={minDate}
      max={maxDate}
      {...dialogProps}
    />
  );
}

export function NativeHourPicker({ hour, onConfirm, ...dialogProps }) {
  return (
    <PickerDialog
      type="number"
      aria-label="Hour picker"
      defaultValue={hour}
      min={0}
      max={23}
      onConfirm={value => onConfirm(Number(value))}
      {...dialogProps}
    />
  );
}
