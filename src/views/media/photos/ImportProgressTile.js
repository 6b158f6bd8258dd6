import {View} from 'react-native';

import {RADII, SPACING} from '../../../assets/dimensions';
import Spinner from '../../components/Spinner';
import Text from '../../components/Text';
import {createStylesHook} from '../../theme/createStylesHook';

/** The counts are absent until the picker has returned its files. */
const ImportProgressTile = ({completedCount, totalCount = 0}) => {
  const styles = useStyles();

  return (
    <View style={styles.tile}>
      <Spinner label="Adding photos" color="onPrimaryContainer" />
      <Text aria-live="polite" variant="small" color="onPrimaryContainer" maxScale={1.25}>
        {totalCount > 1 ? `${completedCount + 1} of ${totalCount}` : 'Adding…'}
      </Text>
    </View>
  );
};

const useStyles = createStylesHook(({colors}) => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    borderRadius: RADII.photo,
    backgroundColor: colors.primaryContainer,
  },
}));

export default ImportProgressTile;
