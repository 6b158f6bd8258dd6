import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';

import {useServices} from '../hooks/useServices';
import {useToast} from '../hooks/useToast';
import {getMediaErrorMessage, isExpectedError} from './errorMessages';

const SETTINGS_PAGES = {LOCATION_OFF: 'location', PERMISSION_DENIED: 'app'};

/**
 * Holds one section's failure for `<ErrorNotice {...noticeProps} />`. An operation can outlast its
 * screen, and its failure is then a toast.
 */
export const useErrorNotice = () => {
  const navigation = useNavigation();
  const {reportError} = useServices();
  const showToast = useToast();
  const [notice, setNotice] = useState(null);

  const showErrors = (errors, {title, fallbackMessage} = {}) => {
    errors.filter(error => !isExpectedError(error)).forEach(error => reportError(error));
    const messages = new Set(errors.map(error => getMediaErrorMessage(error, fallbackMessage)));
    const message = [...messages].join(' ');
    if (navigation.isFocused()) {
      setNotice({title, message, settingsPage: SETTINGS_PAGES[errors[0].code]});
    } else {
      showToast(title ? `${title}. ${message}` : message);
    }
  };

  const clearNotice = () => setNotice(null);

  return {showErrors, clearNotice, noticeProps: {notice, onDismiss: clearNotice}};
};
