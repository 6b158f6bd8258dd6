import {memo} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import {RADII, SPACING} from '../../../assets/dimensions';
import {BRAND_COLORS} from '../../../assets/palette';
import {parsePairingCode} from '../../../domain/pairingCode';
import Card from '../../components/Card';
import Text from '../../components/Text';
import {useIsConcealed} from '../../hooks/useIsConcealed';

// The QR standard requires a margin of 4 modules, and the shortest code is 37 modules wide.
const QUIET_ZONE_RATIO = 4 / 37;
const MIN_CODE_SIZE = 168;
const CODE_SIZE_PER_WINDOW_HEIGHT = 0.31;

const MyCodeCard = ({code, isWaiting}) => {
  const {height} = useWindowDimensions();
  const isConcealed = useIsConcealed();
  const size = Math.max(MIN_CODE_SIZE, Math.round(height * CODE_SIZE_PER_WINDOW_HEIGHT));

  return (
    <Card style={styles.card}>
      <View
        accessible
        role="img"
        aria-label="Your QR code"
        style={[styles.code, {width: size, height: size}]}
      >
        {!isConcealed && (
          <QRCode
            value={code}
            size={size}
            // A screen is never scratched, and less error correction gives larger modules.
            ecl="L"
            quietZone={size * QUIET_ZONE_RATIO}
            color={BRAND_COLORS.black}
            backgroundColor={BRAND_COLORS.white}
          />
        )}
      </View>
      <Text variant="strong" align="center" maxScale={1.3}>
        {`${parsePairingCode(code).name}’s code`}
      </Text>
      <Text variant="caption" color="secondaryText" align="center" maxScale={1.3}>
        {isWaiting ? 'Hold this up to their camera.' : 'Let them scan this, and scan theirs below.'}
      </Text>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {alignItems: 'center', paddingVertical: SPACING.md, paddingHorizontal: SPACING.sm},
  code: {overflow: 'hidden', marginBottom: SPACING.xs, borderRadius: RADII.photo},
});

export default memo(MyCodeCard);
