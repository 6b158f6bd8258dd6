import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import {SPACING} from '../../assets/dimensions';
import {listClips, listPhotos} from '../../domain/moments';
import Card from '../components/Card';
import Text from '../components/Text';
import ClipSummary from './ClipSummary';
import FavoriteMemoryCard from './FavoriteMemoryCard';
import MomentByline from './MomentByline';
import PhotoMosaic from './PhotoMosaic';

const MemoryCard = ({moment}) => {
  const navigation = useNavigation();
  const openMoment = () => navigation.navigate('Moment', {momentId: moment.id});
  if (moment.note === null && moment.media.length === 0) {
    return <FavoriteMemoryCard moment={moment} onPress={openMoment} style={styles.card} />;
  }
  const photos = listPhotos(moment);
  const clips = listClips(moment);
  const isNoteAlone = moment.media.length === 0;

  return (
    <Card isPadded={false} onPress={openMoment} style={styles.card}>
      {photos.length > 0 && <PhotoMosaic photos={photos} />}
      <View style={styles.body}>
        {clips.length > 0 && <ClipSummary clips={clips} />}
        {moment.note !== null && (
          <Text variant={isNoteAlone ? 'quote' : 'body'} numberOfLines={isNoteAlone ? 6 : 3}>
            {isNoteAlone ? `“${moment.note}”` : moment.note}
          </Text>
        )}
        <MomentByline moment={moment} />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {marginTop: SPACING.md},
  body: {gap: 10, padding: 14},
});

export default memo(MemoryCard);
