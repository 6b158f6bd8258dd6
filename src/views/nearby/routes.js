export const nearbyRoutes = {};
