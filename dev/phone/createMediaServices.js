import {toBlob} from 'html-to-image';
import {CodedError} from '../../src/domain/CodedError';
import {encodeJpeg} from '../samples/encodeJpeg';
import {readOutputFile} from './readOutputFile';

// About 150 m from a saved place of the sample history.
const CURRENT_POSITION = {lat: 38.71214, lng: -9.13872, accuracyM: 18};

/** Returns `photoPicker`, `gallery`, `locator` and `viewCapture`. */
export const createMediaServices = ({phone, fileStore}) => {
  const pickerDirectory = `${fileStore.cacheDirectory}/picker`;

  const assertPermission = name => {
    if (phone.getState().permissions[name] !== 'granted') {
      throw new CodedError('PERMISSION_DENIED', `Permission ${name} is not granted`);
    }
  };

  const copyPhoto = async blob => {
    const path = `${pickerDirectory}/${crypto.randomUUID()}.jpg`;
    // Like Android's picker, this returns the original if it cannot be encoded again.
    await fileStore.writeBlob(path, await createImageBitmap(blob).then(encodeJpeg, () => blob));
    return {path};
  };

  const pickPhotos = async (title, maxCount) => {
    const blobs = await phone.showDialog({kind: 'photos', title, maxCount});
    return Promise.all((blobs ?? []).map(copyPhoto));
  };

  return {
    photoPicker: {
      pickFromGallery: maxCount => pickPhotos('Gallery', maxCount),
      takePhoto: async () => {
        assertPermission('camera');
        return pickPhotos('Camera', 1);
      },
      clearCache: () => fileStore.remove(pickerDirectory),
    },

    gallery: {
      saveImage: async path => {
        assertPermission('gallery');
        phone.addOutput({kind: 'gallery', ...(await readOutputFile(fileStore, path))});
      },
    },

    locator: {
      getCurrentPosition: async () => {
        assertPermission('location');
        const {location} = phone.getState();
        if (location !== 'on') {
          const code = location === 'off' ? 'LOCATION_OFF' : 'TIMEOUT';
          throw new CodedError(code, `The simulated location is "${location}"`);
        }
        return CURRENT_POSITION;
      },
    },

    viewCapture: {
      captureView: async (viewRef, {widthPx, heightPx}) => {
        const path = `${fileStore.cacheDirectory}/${crypto.randomUUID()}.png`;
        const options = {canvasWidth: widthPx, canvasHeight: heightPx, pixelRatio: 1};
        await fileStore.writeBlob(path, await toBlob(viewRef.current, options));
        return path;
      },
    },
  };
};
