import DetectionStatusScreen from './detection/DetectionStatusScreen';
import FindScreen from './find/FindScreen';

export const nearbyRoutes = {Find: FindScreen, DetectionStatus: DetectionStatusScreen};
