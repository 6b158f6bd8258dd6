import {StyleSheet, View} from 'react-native';

import {getFrameStyle} from '../posterLayout';
import PosterText from '../PosterText';

/** A taped instant photo around `children`. `frame` is as for getFrameStyle, then an angle. */
const InstantPrint = ({frame, caption, captionColor, children}) => {
  const [, , widthPercent, , angleDegrees] = frame;
  const borderWidth = 4 + widthPercent / 8;

  return (
    <View
      style={[
        getFrameStyle(frame),
        styles.print,
        {padding: borderWidth, transform: [{rotate: `${angleDegrees}deg`}]},
      ]}
    >
      <View style={styles.picture}>{children}</View>
      <View style={[styles.caption, {height: borderWidth * (caption ? 3.2 : 2.2)}]}>
        {caption && (
          <PosterText
            variant={widthPercent > 60 ? 'lead' : 'small'}
            color={captionColor}
            align="center"
            numberOfLines={1}
          >
            {caption}
          </PosterText>
        )}
      </View>
      <View
        style={[
          styles.tape,
          {
            height: borderWidth * 2,
            top: -borderWidth,
            transform: [{rotate: `${-angleDegrees * 1.5}deg`}],
          },
        ]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  print: {
    paddingBottom: 0,
    backgroundColor: '#FFFDF9',
    boxShadow: '0 4px 10px rgba(74, 33, 23, 0.3)',
  },
  picture: {flex: 1, overflow: 'hidden'},
  caption: {justifyContent: 'center'},
  tape: {
    position: 'absolute',
    left: '37%',
    right: '37%',
    backgroundColor: 'rgba(250, 228, 178, 0.85)',
  },
});

export default InstantPrint;
