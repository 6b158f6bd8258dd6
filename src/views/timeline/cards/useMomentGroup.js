import {useNavigation} from '@react-navigation/native';
import {shallowEqual, useSelector} from 'react-redux';

import {getGroupSpan} from '../../../domain/groups';
import {selectMomentNames} from '../../../redux/timeline/selectors';

/** Returns `{names, span, openDetail}` for a card of one moment or of a group. */
export const useMomentGroup = moments => {
  const navigation = useNavigation();
  const names = useSelector(state => selectMomentNames(state, moments), shallowEqual);

  const openDetail = () => {
    if (moments.length === 1) {
      navigation.navigate('Moment', {momentId: moments[0].id});
    } else {
      navigation.navigate('Group', {momentIds: moments.map(moment => moment.id)});
    }
  };

  return {names, span: getGroupSpan(moments), openDetail};
};
