import {StyleSheet} from 'react-native';
import {shallowEqual, useSelector} from 'react-redux';

import {SPACING} from '../../../assets/dimensions';
import {selectPlaceNames} from '../../../redux/search/selectors';
import MomentCard from '../cards/MomentCard';

const SearchResultRow = ({moment, terms}) => {
  const placeNames = useSelector(state => selectPlaceNames(state, moment), shallowEqual);

  return (
    <MomentCard
      moments={[moment]}
      variant="result"
      terms={terms}
      placeNames={placeNames}
      style={styles.card}
    />
  );
};

const styles = StyleSheet.create({
  card: {marginHorizontal: SPACING.lg, marginVertical: 6},
});

export default SearchResultRow;
