import {useDeferredValue, useRef, useState} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSelector} from 'react-redux';

import {SPACING} from '../../assets/dimensions';
import {selectBookSummary} from '../../redux/books/selectors';
import MissingBookScreen from '../books/MissingBookScreen';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import Screen from '../components/Screen';
import {openTab} from '../navigation/tabs';
import {createLoadTracker} from './createLoadTracker';
import PosterActions from './PosterActions';
import PosterControls from './PosterControls';
import PosterPreview from './PosterPreview';
import {POSTER_STYLES} from './posterStyles';
import StylePicker from './StylePicker';
import {usePosterDraft} from './usePosterDraft';

// On a shorter window the preview scrolls with the controls, which would otherwise have no room.
const MIN_HEIGHT_FOR_FIXED_PREVIEW = 740;

const PREVIEW_WIDTH_PER_WINDOW_HEIGHT = 0.3;

const PosterEditorScreen = ({navigation, route}) => {
  const {monthKey} = route.params;
  const windowHeight = useWindowDimensions().height;
  const hasBook = useSelector(state => selectBookSummary(state, monthKey) !== null);
  const draft = usePosterDraft(monthKey);
  const thumbnailContent = useDeferredValue(draft.content);
  const [posterStyle, setPosterStyle] = useState(POSTER_STYLES[0]);
  const [loadTracker] = useState(createLoadTracker);
  const posterRef = useRef(null);
  const scrollRef = useRef(null);

  if (!hasBook) {
    return <MissingBookScreen title="Make poster" />;
  }
  if (draft.connections.length === 0) {
    return (
      <Screen title="Make poster">
        <EmptyState
          icon="eye-off-outline"
          title="Nothing to put on a poster"
          message="Everyone in this month is hidden from posters. You can change that on their page."
        >
          <Button title="Go to People" onPress={() => openTab(navigation, 'People')} />
        </EmptyState>
      </Screen>
    );
  }
  const isPreviewFixed = windowHeight >= MIN_HEIGHT_FOR_FIXED_PREVIEW;
  const preview = (
    <PosterPreview
      posterStyle={posterStyle}
      content={draft.content}
      width={Math.round(windowHeight * PREVIEW_WIDTH_PER_WINDOW_HEIGHT)}
      posterRef={posterRef}
      loadTracker={loadTracker}
    />
  );

  return (
    <Screen
      title="Make poster"
      isScrollable={false}
      footer={<PosterActions posterRef={posterRef} loadTracker={loadTracker} />}
    >
      {isPreviewFixed && <View style={styles.fixedPreview}>{preview}</View>}
      <ScrollView
        ref={scrollRef}
        contentContainerStyle={[styles.controls, !isPreviewFixed && styles.scrollingPreview]}
      >
        {!isPreviewFixed && preview}
        <StylePicker
          content={thumbnailContent}
          selectedStyle={posterStyle}
          onSelect={setPosterStyle}
        />
        <PosterControls draft={draft} onRevealPhotos={() => scrollRef.current.scrollToEnd()} />
      </ScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  fixedPreview: {paddingTop: SPACING.lg, paddingBottom: SPACING.md},
  controls: {gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm},
  scrollingPreview: {paddingTop: SPACING.lg},
});

export default PosterEditorScreen;
