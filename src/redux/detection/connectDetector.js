export const connectDetector = () => null;
