/** During Reconnect, the scanned name can differ from the stored one. */
export const getWaitingText = ({nickname, pairing}) =>
  `Waiting for ${nickname ?? pairing.peerName} to scan you`;
