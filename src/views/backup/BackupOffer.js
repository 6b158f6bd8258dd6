import {useNavigation} from '@react-navigation/native';
import {useDispatch, useSelector} from 'react-redux';

import {HOUR_MS} from '../../domain/time';
import {selectOfferReason} from '../../redux/backup/selectors';
import {dismissOffer} from '../../redux/backup/setupThunks';
import Banner from '../components/Banner';
import {useNow} from '../hooks/useNow';

const TEXTS_BY_REASON = {
  first: {title: 'Keep your moments safe', message: 'They exist only on this phone.'},
  overdue: {title: 'Time for a new backup', message: 'Your last one is over 30 days old.'},
};

const BackupOffer = () => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const nowMs = useNow(HOUR_MS);
  const reason = useSelector(state => selectOfferReason(state, nowMs));

  if (!reason) {
    return null;
  }

  return (
    <Banner
      tone="primary"
      icon="cloud-lock-outline"
      {...TEXTS_BY_REASON[reason]}
      actionTitle="Back up"
      onAction={() => navigation.navigate('Backup')}
      onDismiss={() => dispatch(dismissOffer())}
    />
  );
};

export default BackupOffer;
