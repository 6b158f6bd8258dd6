import {StyleSheet, View} from 'react-native';

import {SPACING} from '../../assets/dimensions';
import {BRAND_COLORS} from '../../assets/palette';
import BrandScreen from '../components/BrandScreen';
import Button from '../components/Button';
import IconTile from '../components/IconTile';
import Logo from '../components/Logo';
import Text from '../components/Text';
import {useIsShortWindow} from '../hooks/useIsShortWindow';

const FEATURES = [
  {icon: 'qrcode-scan', title: 'Connect in person', text: 'Scan each other’s codes, once.'},
  {
    icon: 'bluetooth',
    title: 'Moments save themselves',
    text: 'When your phones notice each other.',
  },
  {icon: 'lock-outline', title: 'Yours alone', text: 'No account. It all stays on this phone.'},
];

const WelcomeScreen = ({navigation}) => {
  const isShort = useIsShortWindow();

  return (
    <BrandScreen contentStyle={{gap: isShort ? SPACING.lg : SPACING.xxl}}>
      <View style={styles.introduction}>
        <Logo size={isShort ? 48 : 106} centerColor={BRAND_COLORS.accentLight} />
        <Text
          role="heading"
          aria-level={1}
          variant={isShort ? 'title' : 'display'}
          color="onHeader"
          style={!isShort && styles.name}
        >
          Nearkeep
        </Text>
        <Text variant={isShort ? 'body' : 'lead'} color="onHeader" style={styles.tagline}>
          The time you spend together, remembered for you.
        </Text>
      </View>
      <View style={{gap: isShort ? SPACING.md : 20}}>
        {FEATURES.map(({icon, title, text}) => (
          <View key={title} accessible style={styles.feature}>
            <IconTile
              name={icon}
              size={isShort ? 36 : 44}
              color="onHeader"
              backgroundColor="headerContainer"
            />
            <View style={styles.featureText}>
              <Text variant="strong" color="onHeader">
                {title}
              </Text>
              <Text variant="caption" color="onHeader">
                {text}
              </Text>
            </View>
          </View>
        ))}
      </View>
      <View>
        <Button
          title="Get started"
          variant="inverse"
          onPress={() => navigation.navigate('HowItWorks')}
        />
        <Button
          title="Restore from a backup"
          variant="inverseText"
          onPress={() => navigation.navigate('Restore')}
        />
      </View>
    </BrandScreen>
  );
};

const styles = StyleSheet.create({
  introduction: {flexGrow: 1, justifyContent: 'center', gap: SPACING.xs},
  name: {marginTop: SPACING.xl},
  tagline: {maxWidth: 290},
  feature: {flexDirection: 'row', alignItems: 'center', gap: 14},
  featureText: {flex: 1},
});

export default WelcomeScreen;
