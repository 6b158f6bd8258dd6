export const memoriesRoutes = {};
