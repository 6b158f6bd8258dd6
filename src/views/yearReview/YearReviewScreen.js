import {View} from 'react-native';
import {useSelector} from 'react-redux';

import {selectYearReview} from '../../redux/books/selectors';
import {listTotalStats} from '../books/listTotalStats';
import MissingBookScreen from '../books/MissingBookScreen';
import MomentChoiceSheet from '../books/MomentChoiceSheet';
import PhotoRow, {PHOTO_COLUMN_COUNT} from '../books/PhotoRow';
import PlaceRow from '../books/PlaceRow';
import {splitIntoRows} from '../books/splitIntoRows';
import {useOpenMoments} from '../books/useOpenMoments';
import ListCard from '../components/ListCard';
import Screen from '../components/Screen';
import SectionLabel from '../components/SectionLabel';
import StatRow from '../components/StatRow';
import Text from '../components/Text';
import HeatMapCard from './HeatMapCard';
import PersonTotalRow from './PersonTotalRow';
import YearSummaryCard from './YearSummaryCard';

const MAX_PLACE_COUNT = 8;

const YearReviewScreen = ({route}) => {
  const {year} = route.params;
  const review = useSelector(state => selectYearReview(state, year));
  const {openMoments, sheetProps} = useOpenMoments();
  const title = `${year} in review`;
  if (!review) {
    return <MissingBookScreen title={title} />;
  }
  const {totals, days, dayCount, people, places, favoritePhotos} = review;

  return (
    <Screen title={title}>
      <YearSummaryCard review={review} />
      <StatRow stats={listTotalStats(totals, {placeCount: places.length, dayCount})} />
      <SectionLabel>Days together</SectionLabel>
      <HeatMapCard year={year} days={days} />
      <SectionLabel>Favorite photos</SectionLabel>
      <View>
        {splitIntoRows(favoritePhotos, PHOTO_COLUMN_COUNT).map(photos => (
          <PhotoRow
            key={photos[0].media.id}
            photos={photos}
            getTileProps={({moment}) => ({onPress: () => openMoments([moment])})}
          />
        ))}
        {favoritePhotos.length === 0 && (
          <Text color="secondaryText">
            Mark a moment that has photos as a favorite, and they show up here.
          </Text>
        )}
      </View>
      <SectionLabel>People</SectionLabel>
      <ListCard>
        {people.map(person => (
          <PersonTotalRow key={person.connectionId} {...person} />
        ))}
      </ListCard>
      {places.length > 0 && (
        <>
          <SectionLabel>
            {places.length > MAX_PLACE_COUNT ? 'Most visited places' : 'Places'}
          </SectionLabel>
          <ListCard>
            {places.slice(0, MAX_PLACE_COUNT).map(place => (
              <PlaceRow
                key={place.placeId}
                place={place}
                onPress={() => openMoments(place.moments, place.name)}
              />
            ))}
          </ListCard>
        </>
      )}
      <MomentChoiceSheet {...sheetProps} />
    </Screen>
  );
};

export default YearReviewScreen;
