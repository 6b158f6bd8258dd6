import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';

/**
 * `openMoments(moments, title)` opens a single moment at once. For several,
 * `<MomentChoiceSheet {...sheetProps} />` asks which.
 */
export const useOpenMoments = () => {
  const navigation = useNavigation();
  const [choice, setChoice] = useState(null);

  const openMoments = (moments, title) => {
    if (moments.length === 1) {
      setChoice(null);
      navigation.navigate('Moment', {momentId: moments[0].id});
    } else {
      setChoice({moments, title});
    }
  };

  return {
    openMoments,
    sheetProps: {choice, onChoose: moment => openMoments([moment]), onClose: () => setChoice(null)},
  };
};
