import {StyleSheet} from 'react-native';

import {SPACING} from '../../assets/dimensions';
import {BRAND_COLORS} from '../../assets/palette';
import BrandScreen from '../components/BrandScreen';
import Logo from '../components/Logo';
import Spinner from '../components/Spinner';

const LoadingScreen = () => (
  <BrandScreen contentStyle={styles.content}>
    <Logo centerColor={BRAND_COLORS.accentLight} />
    <Spinner label="Opening Nearkeep" color="onHeader" />
  </BrandScreen>
);

const styles = StyleSheet.create({
  content: {alignItems: 'center', justifyContent: 'center', gap: SPACING.xxl},
});

export default LoadingScreen;
