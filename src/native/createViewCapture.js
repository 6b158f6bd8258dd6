import {captureRef} from 'react-native-view-shot';
import {getTemporaryPath} from '../storage/temporaryFiles';
import {toPath} from './fileUri';

export const createViewCapture = ({fileStore, crypto}) => ({
  captureView: async (viewRef, {widthPx, heightPx}) => {
    const options = {format: 'png', width: widthPx, height: heightPx, sizeUnit: 'px'};
    const uri = await captureRef(viewRef, options);
    // Android can write to the external cache, which the share sheet's provider does not serve.
    const path = getTemporaryPath(fileStore.cacheDirectory, `${crypto.randomUuid()}.png`);
    await fileStore.move(toPath(uri), path);
    return path;
  },
});
