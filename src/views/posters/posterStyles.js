import CalendarPoster from './styles/CalendarPoster';
import ClassicPoster from './styles/ClassicPoster';
import CoverPoster from './styles/CoverPoster';
import MidnightPoster from './styles/MidnightPoster';
import ScrapbookPoster from './styles/ScrapbookPoster';

/** Each `Component` takes `content`, the result of createPosterContent. */
export const POSTER_STYLES = [
  {title: 'Classic', Component: ClassicPoster, requiresUnlock: false},
  {title: 'Cover', Component: CoverPoster, requiresUnlock: false},
  {title: 'Scrapbook', Component: ScrapbookPoster, requiresUnlock: false},
  {title: 'Midnight', Component: MidnightPoster, requiresUnlock: true},
  {title: 'Calendar', Component: CalendarPoster, requiresUnlock: true},
];
