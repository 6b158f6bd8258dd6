import {StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {SPACING} from '../../assets/dimensions';
import {retryFailedWrite} from '../../redux/session/thunks';
import {useIsTextCramped} from '../hooks/useIsTextCramped';
import Banner from './Banner';

const WriteFailureNotice = () => {
  const dispatch = useDispatch();
  const hasWriteFailed = useSelector(state => state.session.hasWriteFailed);
  // The notice does not scroll, so at large text sizes its message would fill the screen.
  const isTextCramped = useIsTextCramped();
  if (!hasWriteFailed) {
    return null;
  }

  return (
    <Banner
      tone="error"
      icon="content-save-alert-outline"
      title="Changes aren’t saved yet"
      message={
        !isTextCramped && 'Your phone may be full. Free up some space and keep Nearkeep open.'
      }
      actionTitle="Retry"
      onAction={() => dispatch(retryFailedWrite())}
      style={styles.notice}
    />
  );
};

const styles = StyleSheet.create({
  notice: {marginTop: SPACING.lg, marginHorizontal: SPACING.lg},
});

export default WriteFailureNotice;
