import {formatCount, formatMonth, formatTotalDuration} from '../../domain/format';
import PhotoCard from '../books/PhotoCard';
import Text from '../components/Text';

const YearSummaryCard = ({review: {dayCount, people, monthKeys, fullestMonth, favoritePhotos}}) => (
  <PhotoCard media={favoritePhotos.at(-1)?.media} monthKey={fullestMonth.monthKey}>
    <Text variant="title" color="white">
      {formatCount(dayCount, 'day')} together
    </Text>
    <Text color="white" maxScale={1.4}>
      With {formatCount(people.length, 'person', 'people')}.
      {monthKeys.length > 1 &&
        ` ${formatMonth(fullestMonth.monthKey, 'name')} was the fullest month, with ${formatTotalDuration(fullestMonth.durationMs)}.`}
    </Text>
  </PhotoCard>
);

export default YearSummaryCard;
