import Button from './Button';
import Dialog from './Dialog';

/** `onConfirm` may return a promise, and closes the dialog itself. `children` precede the buttons. */
const ConfirmDialog = ({
  confirmTitle,
  cancelTitle = 'Cancel',
  onConfirm,
  onCancel,
  children,
  ...dialogProps
}) => (
  <Dialog onClose={onCancel} {...dialogProps}>
    {children}
    <Button
      title={confirmTitle}
      variant={dialogProps.isDestructive ? 'destructive' : 'primary'}
      onPress={onConfirm}
    />
    <Button title={cancelTitle} variant="text" onPress={onCancel} />
  </Dialog>
);

export default ConfirmDialog;
