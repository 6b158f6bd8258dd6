import {StyleSheet, View} from 'react-native';

import {formatCount, formatMonth, formatNameList} from '../../../domain/format';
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
  return `${dayCount ? `${dayCount} with` : 'With'} ${formatNameList(names)}`;
};

const CalendarPoster = ({content}) => {
  const {monthKey, photos, stats} = content;
  const subtitle = formatSubtitle(content);
  // A day holds one photo, and without stats a photo has no day. The others go below.
  const stripPhotos = photos.filter(
    photo => photo.dayKey === null || photo !== photos.find(item => item.dayKey === photo.dayKey),
  );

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
        photos={photos}
        colors={COLORS}
      />
      {stripPhotos.length > 0 && (
        <View style={styles.strip}>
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
  picture: {flex: 1, overflow: 'hidden', borderRadius: 12},
});

export default CalendarPoster;
