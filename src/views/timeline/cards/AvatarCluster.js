import {StyleSheet, View} from 'react-native';

import {listConnectionIds} from '../../../domain/groups';
import ConnectionAvatar from '../../components/ConnectionAvatar';

// For one, two and three people: each avatar's size and offsets, as fractions of the square.
const LAYOUTS = [
  [{scale: 1, left: 0, top: 0}],
  [
    {scale: 0.74, left: -0.05, top: -0.05},
    {scale: 0.74, left: 0.33, top: 0.33},
  ],
  [
    {scale: 0.66, left: 0.17, top: -0.08},
    {scale: 0.66, left: -0.1, top: 0.4},
    {scale: 0.66, left: 0.44, top: 0.4},
  ],
];

/** The first three people of `moments` in a square. `ring` applies to a single avatar. */
const AvatarCluster = ({moments, size, ring}) => {
  const connectionIds = listConnectionIds(moments).slice(0, LAYOUTS.length);

  return (
    <View style={{width: size, height: size}}>
      {LAYOUTS[connectionIds.length - 1].map(({scale, left, top}, index) => (
        <ConnectionAvatar
          key={index}
          connectionId={connectionIds[index]}
          size={size * scale}
          ring={connectionIds.length > 1 ? 'surface' : ring}
          style={[styles.avatar, {left: size * left, top: size * top}]}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  avatar: {position: 'absolute'},
});

export default AvatarCluster;
