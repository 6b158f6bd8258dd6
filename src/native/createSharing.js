import Share from 'react-native-share';
import {toFileUri} from './fileUri';

export const createSharing = ({platform}) => {
  const openShareSheet = async options => {
    const {success} = await Share.open({...options, failOnCancel: false});
    // On Android, `success` is the receiving app's activity result. Most apps set none, so a
    // completed share cannot be distinguished from a dismissal.
    return success || platform.os === 'android';
  };

  return {
    shareText: text => openShareSheet({message: text}),
    shareFile: ({path, mimeType}) => openShareSheet({url: toFileUri(path), type: mimeType}),
  };
};
