import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {SPACING} from '../../assets/dimensions';
import Button from '../components/Button';
import Text from '../components/Text';

const YearHeading = ({year}) => {
  const navigation = useNavigation();

  return (
    <View style={styles.row}>
      <Text role="heading" aria-level={2} variant="heading">
        {year}
      </Text>
      <Button
        isCompact
        variant="tonal"
        icon="creation"
        title="Year in review"
        label={`Year in review, ${year}`}
        onPress={() => navigation.navigate('YearReview', {year})}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    marginBottom: SPACING.md,
  },
});

export default YearHeading;
