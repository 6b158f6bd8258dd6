export const booksRoutes = {};
