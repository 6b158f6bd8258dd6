import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {shallowEqual, useSelector} from 'react-redux';

import {SPACING} from '../../../assets/dimensions';
import {selectCompanionNames} from '../../../redux/timeline/selectors';
import Chip from '../../components/Chip';
import ChipRow from '../../components/ChipRow';
import Text from '../../components/Text';

/** Links to the moments of the other people in this moment's group. */
const CompanionChips = ({momentId}) => {
  const navigation = useNavigation();
  const namesByMomentId = useSelector(state => selectCompanionNames(state, momentId), shallowEqual);
  const companions = Object.entries(namesByMomentId);
  if (companions.length === 0) {
    return null;
  }

  return (
    <ChipRow isScrollable label="Also there" style={styles.row}>
      <Text aria-hidden variant="overline" color="secondaryText" style={styles.label}>
        Also there
      </Text>
      {companions.map(([id, name]) => (
        <Chip
          key={id}
          title={name}
          label={`Moment with ${name}`}
          onPress={() => navigation.replace('Moment', {momentId: id})}
        />
      ))}
    </ChipRow>
  );
};

const styles = StyleSheet.create({
  row: {marginVertical: -SPACING.xs},
  label: {alignSelf: 'center', marginHorizontal: SPACING.xs},
});

export default CompanionChips;
