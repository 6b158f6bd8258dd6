import {useState} from 'react';
import {Image, StyleSheet, View} from 'react-native';

import {useIsConcealed} from '../hooks/useIsConcealed';
import {useServices} from '../hooks/useServices';
import {createStylesHook} from '../theme/createStylesHook';
import Icon from './Icon';

/** Shows a photo row in the frame that `style` gives. It is decorative unless it has a `label`. */
const Photo = ({media, label, resizeMode = 'cover', onLoadEnd, style, children}) => {
  const styles = useStyles();
  const {fileStore, storage} = useServices();
  const isConcealed = useIsConcealed();
  const uri = fileStore.getUri(storage.getMediaPath(media.fileName));
  // Lists recycle this component, so a failure is stored with the URI that it belongs to.
  const [failedUri, setFailedUri] = useState(null);

  return (
    <View style={[styles.frame, resizeMode === 'cover' && styles.placeholder, style]}>
      {isConcealed || failedUri === uri ? (
        <Icon name="image-off-outline" color="neutral" label={label && `${label}, missing`} />
      ) : (
        <Image
          // A recycled Image would show its previous photo until this one has loaded.
          key={uri}
          source={{uri}}
          alt={label}
          accessibilityLabel={label}
          accessibilityIgnoresInvertColors
          resizeMode={resizeMode}
          resizeMethod="resize"
          onError={() => setFailedUri(uri)}
          onLoadEnd={onLoadEnd}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </View>
  );
};

const useStyles = createStylesHook(({colors}) => ({
  frame: {alignItems: 'center', justifyContent: 'center', overflow: 'hidden'},
  placeholder: {backgroundColor: colors.neutralContainer},
}));

export default Photo;
