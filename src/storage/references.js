// Lists the files and secrets that a state refers to. An absent slice is empty.
import {DEVICE_SECRET_NAME, getPairingSecretName} from './secrets';

export const listMediaRows = ({moments = {}, connections = {}}) => [
  ...Object.values(moments).flatMap(month => month.flatMap(moment => moment.media)),
  ...Object.values(connections).flatMap(connection => connection.picture ?? []),
];

export const listConnectionSecretNames = connection =>
  [connection.secretId, connection.pairing?.secretId].filter(Boolean).map(getPairingSecretName);

export const listSecretNames = ({connections = {}, backup}) => [
  DEVICE_SECRET_NAME,
  ...Object.values(connections).flatMap(listConnectionSecretNames),
  ...(backup?.secretNames ?? []),
];
