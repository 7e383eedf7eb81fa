import { useState } from 'react';
import { Button } from '../Button.jsx';
import { ConfirmationDialog } from './Dialog.jsx';

/** A Button that calls `onConfirm` after a ConfirmationDialog with the props in `dialog`. */
export function ConfirmationButton({ dialog, onConfirm, ...buttonProps }) {
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  function handleConfirm() {
    setIsDialogVisible(false);
    onConfirm();
  }

  return (
    <>
      <Button {...buttonProps} onPress={() => setIsDialogVisible(true)} />
      <ConfirmationDialog
        {...dialog}
        isVisible={isDialogVisible}
        onConfirm={handleConfirm}
        onCancel={() => setIsDialogVisible(false)}
      />
    </>
  );
}
