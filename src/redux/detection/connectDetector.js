import {createDetector} from '../../bluetooth/createDetector';
import {recordSighting} from '../presence/recordSighting';
import {connectBackgroundService} from './connectBackgroundService';
import {detectionStatusChanged, messageReceived, rssiMeasured} from './slice';

/** Returns a detector that reports to `store`. The listeners in this directory configure it. */
export const connectDetector = (store, services) => {
  const {dispatch} = store;
  if (services.platform.os === 'android') {
    connectBackgroundService(store, services);
  }
  return createDetector(services, {
    onSighting: sighting => dispatch(recordSighting(sighting)),
    onMessage: message => dispatch(messageReceived(message)),
    onRssi: reading => dispatch(rssiMeasured(reading)),
    onScanErrorChange: error =>
      dispatch(detectionStatusChanged({isLocationOff: error?.code === 'LOCATION_OFF'})),
  });
};
