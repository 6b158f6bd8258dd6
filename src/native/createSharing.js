import Share from 'react-native-share';
import {toFileUri} from './fileUri';

const openShareSheet = async options =>
  (await Share.open({...options, failOnCancel: false})).success;

export const createSharing = () => ({
  shareText: text => openShareSheet({message: text}),
  shareFile: ({path, mimeType}) => openShareSheet({url: toFileUri(path), type: mimeType}),
});
