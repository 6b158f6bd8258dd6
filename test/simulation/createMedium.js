import {createRandom} from './createRandom';

const MEAN_RSSI_BY_DISTANCE = {veryNear: -48, near: -70, far: -90};
const RSSI_DEVIATION_DB = 6;

/** The space between simulated phones: who is in range of whom, and at what signal strength. */
export const createMedium = ({scheduler, seed}) => {
  const random = createRandom(seed);
  const distancesByController = new Map();
  const frameListeners = new Set();

  const setOneWayDistance = (controller, peer, distance) => {
    if (distance === 'outOfRange') {
      distancesByController.get(controller).delete(peer);
    } else {
      distancesByController.get(controller).set(peer, distance);
    }
  };

  return {
    scheduler,
    random,

    setDistance: ({controller: controllerA}, {controller: controllerB}, distance) => {
      if (distance !== 'outOfRange' && !(distance in MEAN_RSSI_BY_DISTANCE)) {
        throw new Error(`distance "${distance}" is not outOfRange, far, near or veryNear`);
      }
      setOneWayDistance(controllerA, controllerB, distance);
      setOneWayDistance(controllerB, controllerA, distance);
      controllerA.handleRangeChange();
      controllerB.handleRangeChange();
    },

    /** Calls `listener` with every transmitted frame, as a passive observer would capture it. */
    onFrame: listener => {
      frameListeners.add(listener);
      return () => frameListeners.delete(listener);
    },

    addController: controller => distancesByController.set(controller, new Map()),
    listControllers: () => [...distancesByController.keys()],
    listControllersInRange: controller => [...distancesByController.get(controller).keys()],
    isInRange: (controller, peer) => distancesByController.get(controller).has(peer),
    reportFrame: frame => frameListeners.forEach(listener => listener(frame)),

    sampleRssi: (controller, peer) => {
      const meanRssi = MEAN_RSSI_BY_DISTANCE[distancesByController.get(controller).get(peer)];
      return Math.round(random.nextGaussian(meanRssi, RSSI_DEVIATION_DB));
    },
  };
};
