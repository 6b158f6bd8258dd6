import {BackHandler, Modal, Platform, View} from 'react-native';

import {createStylesHook} from '../theme/createStylesHook';

/**
 * Lies over the hidden screens. On Android a Modal also keeps the back button and a hardware
 * keyboard from reaching them. iOS cannot present one while a picker or share sheet is open.
 */
const LockWindow = ({children}) => {
  const styles = useStyles();

  return (
    <View style={styles.overlay}>
      {Platform.OS === 'ios' ? (
        children
      ) : (
        <Modal
          transparent
          statusBarTranslucent
          navigationBarTranslucent
          aria-label="App lock"
          onRequestClose={() => BackHandler.exitApp()}
        >
          {children}
        </Modal>
      )}
    </View>
  );
};

const useStyles = createStylesHook(({colors}) => ({
  overlay: {position: 'absolute', inset: 0, backgroundColor: colors.header},
}));

export default LockWindow;
