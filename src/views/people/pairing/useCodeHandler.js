import {useRef, useState} from 'react';
import {useStore} from 'react-redux';

import {findSameNameConnection} from '../../../domain/connections';
import {parsePairingCode} from '../../../domain/pairingCode';
import {selectConnections} from '../../../redux/connections/selectors';
import {useServices} from '../../hooks/useServices';
import {SCAN_ERRORS} from './scanErrors';

/**
 * Turns the scanner's repeated reports into one call of `saveScan(peerCode, connectionId)`.
 * `outcome` is null, `{peerCode, error}` or `{peerCode, sameNameConnection}`.
 */
export const useCodeHandler = ({isNewConnection, saveScan}) => {
  const store = useStore();
  const {reportError} = useServices();
  const [outcome, setOutcome] = useState(null);
  // Reports arrive faster than renders.
  const lastCodeRef = useRef(null);
  const isSavingRef = useRef(false);

  const showError = (peerCode, error) => {
    if (!(error.code in SCAN_ERRORS) && error.code !== 'ALREADY_CONNECTED') {
      reportError(error);
    }
    setOutcome({peerCode, error});
  };

  const submitCode = async (peerCode, connectionId) => {
    isSavingRef.current = true;
    await saveScan(peerCode, connectionId).catch(error => showError(peerCode, error));
    isSavingRef.current = false;
  };

  const handleCode = async peerCode => {
    if (isSavingRef.current || peerCode === lastCodeRef.current) {
      return;
    }
    lastCodeRef.current = peerCode;
    try {
      const sameNameConnection =
        isNewConnection &&
        findSameNameConnection(selectConnections(store.getState()), parsePairingCode(peerCode));
      if (sameNameConnection) {
        setOutcome({peerCode, sameNameConnection});
      } else {
        await submitCode(peerCode);
      }
    } catch (error) {
      showError(peerCode, error);
    }
  };

  const clearOutcome = () => {
    lastCodeRef.current = null;
    setOutcome(null);
  };

  return {
    outcome,
    handleCode,
    clearOutcome,
    resubmitCode: connectionId => submitCode(outcome.peerCode, connectionId),
  };
};
