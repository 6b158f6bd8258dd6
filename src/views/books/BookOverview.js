import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {SPACING} from '../../assets/dimensions';
import Button from '../components/Button';
import ButtonRow from '../components/ButtonRow';
import SectionLabel from '../components/SectionLabel';
import StatRow from '../components/StatRow';
import WriteFailureNotice from '../components/WriteFailureNotice';
import FavoriteDatesCard from './FavoriteDatesCard';
import {listTotalStats} from './listTotalStats';

const BookOverview = ({monthKey, book: {summary, places, days}, onOpenMoments}) => {
  const navigation = useNavigation();
  const counts = {placeCount: places.length, dayCount: Object.keys(days).length};

  return (
    <View style={styles.overview}>
      <WriteFailureNotice />
      <StatRow stats={listTotalStats(summary, counts)} />
      <ButtonRow>
        <Button
          variant="tonal"
          title="Choose cover"
          onPress={() => navigation.navigate('ChooseCover', {monthKey})}
        />
        <Button
          title="Make poster"
          onPress={() => navigation.navigate('PosterEditor', {monthKey})}
        />
      </ButtonRow>
      <SectionLabel>Favorite dates</SectionLabel>
      <FavoriteDatesCard monthKey={monthKey} days={days} onOpenMoments={onOpenMoments} />
    </View>
  );
};

const styles = StyleSheet.create({
  overview: {gap: SPACING.md},
});

export default BookOverview;
