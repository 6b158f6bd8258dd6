import BadgesScreen from '../badges/BadgesScreen';

export const booksRoutes = {Badges: BadgesScreen};
