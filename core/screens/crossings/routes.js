export const crossingRoutes = [];
