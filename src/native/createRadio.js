import {createCentralAdapter} from './radio/createCentralAdapter';
import {createPeripheralAdapter} from './radio/createPeripheralAdapter';

/** See "The radio service" in docs/bluetooth.md. Creating it makes no native call. */
export const createRadio = () => ({...createCentralAdapter(), ...createPeripheralAdapter()});
