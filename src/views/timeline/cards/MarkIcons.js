import {StyleSheet, View} from 'react-native';

import {formatCount} from '../../../domain/format';
import {listClips, listPhotos} from '../../../domain/moments';
import Icon from '../../components/Icon';

/** Returns `[{icon, color, label}]` for each kind of content that `moments` have. */
const listMarks = moments => {
  const photoCount = moments.flatMap(listPhotos).length;
  const clipCount = moments.flatMap(listClips).length;
  return [
    moments.some(moment => moment.favorite) && {icon: 'heart', color: 'primary', label: 'Favorite'},
    moments.some(moment => moment.note !== null) && {icon: 'text', label: 'Note'},
    photoCount > 0 && {icon: 'image-outline', label: formatCount(photoCount, 'photo')},
    clipCount > 0 && {icon: 'microphone-outline', label: formatCount(clipCount, 'clip')},
  ].filter(Boolean);
};

const MarkIcons = ({moments}) => (
  <View style={styles.row}>
    {listMarks(moments).map(({icon, color = 'secondaryText', label}) => (
      <Icon key={icon} name={icon} size={16} color={color} label={label} />
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 3},
});

export default MarkIcons;
