import {FlashList} from '@shopify/flash-list';
import {useMemo} from 'react';
import {StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {SPACING} from '../../assets/dimensions';
import {formatMonth} from '../../domain/format';
import {selectBookPhotos, selectChosenCover} from '../../redux/books/selectors';
import {coverChosen, coverReset} from '../../redux/books/slice';
import Button from '../components/Button';
import ChoiceRow from '../components/ChoiceRow';
import EmptyState from '../components/EmptyState';
import ListCard from '../components/ListCard';
import Screen from '../components/Screen';
import {useToast} from '../hooks/useToast';
import PhotoRow, {PHOTO_COLUMN_COUNT} from './PhotoRow';
import {splitIntoRows} from './splitIntoRows';

const ChooseCoverScreen = ({navigation, route}) => {
  const {monthKey} = route.params;
  const dispatch = useDispatch();
  const showToast = useToast();
  const photos = useSelector(state => selectBookPhotos(state, monthKey));
  const chosenCover = useSelector(state => selectChosenCover(state, monthKey));
  const rows = useMemo(() => splitIntoRows(photos, PHOTO_COLUMN_COUNT), [photos]);
  const isEmpty = photos.length === 0;

  const applyChoice = (action, message) => {
    // A second tap can arrive during the transition back.
    if (navigation.isFocused()) {
      dispatch(action);
      showToast(message);
      navigation.goBack();
    }
  };

  const getTileProps = ({media}) => ({
    role: 'radio',
    isSelected: media === chosenCover,
    onPress: () => applyChoice(coverChosen({monthKey, mediaId: media.id}), 'Cover changed'),
  });

  return (
    <Screen title="Choose cover" subtitle={formatMonth(monthKey)} isScrollable={isEmpty}>
      {isEmpty ? (
        <EmptyState
          icon="image-outline"
          title="No photos this month"
          message="Add a photo to one of this month’s moments, and it can be the cover."
        >
          <Button title="Back to the book" onPress={() => navigation.popTo('Book', {monthKey})} />
        </EmptyState>
      ) : (
        <FlashList
          data={rows}
          renderItem={({item}) => <PhotoRow photos={item} getTileProps={getTileProps} />}
          ListHeaderComponent={
            <ListCard style={styles.defaultChoice}>
              <ChoiceRow
                icon="heart-outline"
                title="Default cover"
                subtitle="The newest photo of a favorite moment"
                isSelected={chosenCover === null}
                onPress={() => applyChoice(coverReset(monthKey), 'Using the default cover')}
              />
            </ListCard>
          }
          contentContainerStyle={styles.list}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  list: {padding: SPACING.lg},
  defaultChoice: {marginBottom: SPACING.md},
});

export default ChooseCoverScreen;
