import {StyleSheet, View} from 'react-native';

import {formatCount, formatMonth} from '../../../domain/format';
import Landscape from '../../books/Landscape';
import {formatPosterList} from '../formatPosterList';
import PosterFooter from '../PosterFooter';
import PosterPage from '../PosterPage';
import PosterPhoto from '../PosterPhoto';
import PosterText from '../PosterText';
import CalendarPosterGrid from './CalendarPosterGrid';

const COLORS = {paper: '#C2452A', shade: '#A63920', ink: '#FFFAF4'};

const formatSubtitle = ({stats, names}) => {
  const dayCount = stats && formatCount(stats.dayKeys.length, 'day');
  if (names.length === 0) {
    return dayCount && `${dayCount} together`;
  }
  return `${dayCount ? `${dayCount} with` : 'With'} ${formatPosterList(names)}`;
};

const MIN_PHOTO_COUNT_FOR_DAYS = 3;

/** A day holds one photo. The others, and a few that deserve more room, go below the calendar. */
const listDayPhotos = photos =>
  photos.length < MIN_PHOTO_COUNT_FOR_DAYS
    ? []
    : photos.filter(
        photo => photo.dayKey && photo === photos.find(item => item.dayKey === photo.dayKey),
      );

const CalendarPoster = ({content}) => {
  const {monthKey, photos, stats} = content;
  const subtitle = formatSubtitle(content);
  const dayPhotos = listDayPhotos(photos);
  const stripPhotos = photos.filter(photo => !dayPhotos.includes(photo));
  const isBlank = photos.length === 0 && stats === null;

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
      <CalendarPosterGrid
        monthKey={monthKey}
        dayKeys={stats?.dayKeys ?? []}
        photos={dayPhotos}
        colors={COLORS}
      />
      {(stripPhotos.length > 0 || isBlank) && (
        <View
          style={[
            styles.strip,
            dayPhotos.length === 0 && stripPhotos.length <= 3 && styles.tallStrip,
          ]}
        >
          {isBlank && (
            <View style={styles.picture}>
              <Landscape monthKey={monthKey} />
            </View>
          )}
          {stripPhotos.map(({media}) => (
            <View key={media.id} style={styles.picture}>
              <PosterPhoto media={media} />
            </View>
          ))}
        </View>
      )}
      <PosterFooter content={content} color={COLORS.ink} />
    </PosterPage>
  );
};

const styles = StyleSheet.create({
  heading: {marginTop: -6, marginBottom: 14},
  strip: {flex: 2, flexDirection: 'row', gap: 5, marginTop: 10},
  tallStrip: {flex: 4},
  picture: {flex: 1, overflow: 'hidden', borderRadius: 12},
});

export default CalendarPoster;
