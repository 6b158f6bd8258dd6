import {useNavigation} from '@react-navigation/native';

/** Returns a function that closes this screen, and ignores a second tap during the transition. */
export const useGoBack = () => {
  const navigation = useNavigation();

  return () => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
};
