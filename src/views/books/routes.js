import BadgesScreen from '../badges/BadgesScreen';
import PosterEditorScreen from '../posters/PosterEditorScreen';
import YearReviewScreen from '../yearReview/YearReviewScreen';
import BookScreen from './BookScreen';
import ChooseCoverScreen from './ChooseCoverScreen';

export const booksRoutes = {
  Book: BookScreen,
  ChooseCover: ChooseCoverScreen,
  PosterEditor: PosterEditorScreen,
  YearReview: YearReviewScreen,
  Badges: BadgesScreen,
};
