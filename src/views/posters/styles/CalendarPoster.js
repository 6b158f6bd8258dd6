import {StyleSheet, View} from 'react-native';

import {formatCount, formatMonth} from '../../../domain/format';
import Landscape from '../../books/Landscape';
import {formatFittedList} from '../../books/formatFittedList';
import PosterFooter from '../PosterFooter';
import PosterPage from '../PosterPage';
import PosterPhoto from '../PosterPhoto';
import PosterText from '../PosterText';
import CalendarPosterGrid from './CalendarPosterGrid';

const COLORS = {paper: '#C2452A', shade: '#A63920', ink: '#FFFAF4'};

// Up to this many photos are shown large, not inside their days.
const MAX_LARGE_PHOTO_COUNT = 2;

const formatSubtitle = ({stats, names}) => {
  const dayCount = stats && formatCount(stats.dayKeys.length, 'day');
  if (names.length === 0) {
    return dayCount && `${dayCount} together`;
  }
  return `${dayCount ? `${dayCount} with` : 'With'} ${formatFittedList(names)}`;
};

/** A day holds one photo, and without stats a photo has no day. */
const canFitInDays = photos =>
  new Set(photos.map(photo => photo.dayKey).filter(Boolean)).size === photos.length;

const CalendarPoster = ({content}) => {
  const {monthKey, note, photos, stats} = content;
  const subtitle = formatSubtitle(content);
  const arePhotosInDays = photos.length > MAX_LARGE_PHOTO_COUNT && canFitInDays(photos);
  const stripPhotos = arePhotosInDays ? [] : photos;
  const isBlank = photos.length === 0 && stats === null;
  const isStripLarge = stripPhotos.length <= MAX_LARGE_PHOTO_COUNT;
  // Above a note, a full-width photo would be cropped to a sliver.
  const isStripBeside = isStripLarge && note !== null;

  return (
    <PosterPage color={COLORS.paper}>
      <View style={styles.heading}>
        <PosterText variant="title" color={COLORS.ink}>
          {formatMonth(monthKey)}
        </PosterText>
        {subtitle && (
          <PosterText variant="lead" color={COLORS.ink} numberOfLines={2}>
            {subtitle}
          </PosterText>
        )}
      </View>
      <View style={[styles.body, isStripBeside && styles.row]}>
        <CalendarPosterGrid
          monthKey={monthKey}
          dayKeys={stats?.dayKeys ?? []}
          photos={arePhotosInDays ? photos : []}
          colors={COLORS}
        />
        {(stripPhotos.length > 0 || isBlank) && (
          <View
            style={[styles.strip, !isStripBeside && styles.row, isStripLarge && styles.largeStrip]}
          >
            {(isBlank ? [null] : stripPhotos).map((photo, index) => (
              <View key={index} style={styles.picture}>
                {photo ? <PosterPhoto media={photo.media} /> : <Landscape monthKey={monthKey} />}
              </View>
            ))}
          </View>
        )}
      </View>
      <PosterFooter content={content} color={COLORS.ink} />
    </PosterPage>
  );
};

const styles = StyleSheet.create({
  heading: {marginTop: -6, marginBottom: 14},
  body: {flex: 1, gap: 12},
  row: {flexDirection: 'row'},
  strip: {flex: 2, gap: 5},
  largeStrip: {flex: 4},
  picture: {flex: 1, overflow: 'hidden', borderRadius: 12},
});

export default CalendarPoster;
