import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {SPACING} from '../../../assets/dimensions';
import {selectMoment} from '../../../redux/moments/selectors';
import ConnectionAvatar from '../../components/ConnectionAvatar';
import Text from '../../components/Text';
import {useIsShortWindow} from '../../hooks/useIsShortWindow';
import {useIsTextCramped} from '../../hooks/useIsTextCramped';
import {useKeyboardHeight} from '../../hooks/useKeyboardHeight';
import ManualPill from '../cards/ManualPill';
import TogetherNowPill from '../cards/TogetherNowPill';
import {useMomentTitles} from './useMomentTitles';

const MomentHeader = ({momentId}) => {
  const moment = useSelector(state => selectMoment(state, momentId));
  const {title, subtitle} = useMomentTitles([moment]);
  const isTextCramped = useIsTextCramped();
  const isShortWindow = useIsShortWindow();
  const isKeyboardVisible = useKeyboardHeight() > 0;
  // The header and the keyboard together would cover the note field.
  if (isKeyboardVisible && isShortWindow) {
    return null;
  }

  return (
    <View style={styles.header}>
      {!isTextCramped && (
        <ConnectionAvatar
          connectionId={moment.connectionId}
          size={isShortWindow ? 44 : 56}
          ring="header"
        />
      )}
      <View style={styles.text}>
        <Text
          role="heading"
          aria-level={1}
          variant={isShortWindow ? 'heading' : 'figure'}
          color="onHeader"
          maxScale={1.15}
        >
          {title}
        </Text>
        <Text variant="caption" color="onHeader" maxScale={1.4}>
          {subtitle}
        </Text>
        {moment.state === 'open' && <TogetherNowPill style={styles.tag} />}
        {moment.isManual && <ManualPill style={styles.tag} />}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingBottom: 2},
  text: {flex: 1},
  tag: {alignSelf: 'flex-start', marginTop: 6},
});

export default MomentHeader;
