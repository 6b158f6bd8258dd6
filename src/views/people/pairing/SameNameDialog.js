import {getConnectionName} from '../../../domain/connections';
import Button from '../../components/Button';
import ConnectionAvatar from '../../components/ConnectionAvatar';
import Dialog from '../../components/Dialog';

/** `onChoose` receives the id of `connection`, or null for a new connection. */
const SameNameDialog = ({connection, onChoose, onClose}) => (
  <Dialog
    isVisible
    illustration={<ConnectionAvatar connectionId={connection.id} size={56} />}
    title={`Is this ${getConnectionName(connection)}?`}
    message={`You already know someone called ${connection.peerName}. If this is their new phone or code, reconnect to keep one story together.`}
    onClose={onClose}
  >
    <Button title="Yes, reconnect" onPress={() => onChoose(connection.id)} />
    <Button title="No, it’s someone new" variant="tonal" onPress={() => onChoose(null)} />
    <Button title="Cancel" variant="text" onPress={onClose} />
  </Dialog>
);

export default SameNameDialog;
