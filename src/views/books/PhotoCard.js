import {StyleSheet} from 'react-native';

import {SPACING} from '../../assets/dimensions';
import Card from '../components/Card';
import Photo from '../components/Photo';
import Landscape from './Landscape';
import TextScrim from './TextScrim';

/** A Card with white text on the photo row `media` or, without one, the month's illustration. */
const PhotoCard = ({media, monthKey, style, children, ...cardProps}) => (
  <Card isPadded={false} style={[styles.card, style]} {...cardProps}>
    {media ? (
      <Photo media={media} style={StyleSheet.absoluteFill} />
    ) : (
      <Landscape monthKey={monthKey} />
    )}
    <TextScrim style={styles.text}>{children}</TextScrim>
  </Card>
);

const styles = StyleSheet.create({
  card: {paddingTop: 170, borderRadius: 20},
  text: {gap: 2, padding: SPACING.lg, paddingTop: 0},
});

export default PhotoCard;
