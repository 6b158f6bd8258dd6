import ConfirmDialog from '../components/ConfirmDialog';
import TextField from '../components/TextField';
import {useDisplayNameForm} from '../hooks/useDisplayNameForm';
import {useToast} from '../hooks/useToast';

const EditNameDialog = ({onClose}) => {
  const showToast = useToast();
  const {fieldProps, submit} = useDisplayNameForm(() => {
    showToast('Name saved');
    onClose();
  });

  return (
    <ConfirmDialog
      isVisible
      closesOnBackdrop={false}
      title="Change your name"
      message="People you’re already connected with keep the name they scanned."
      confirmTitle="Save"
      onConfirm={submit}
      onCancel={onClose}
    >
      <TextField autoFocus isLabelHidden {...fieldProps} />
    </ConfirmDialog>
  );
};

export default EditNameDialog;
