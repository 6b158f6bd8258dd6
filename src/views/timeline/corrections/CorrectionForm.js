import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';

import {CodedError} from '../../../domain/CodedError';
import {formatDate} from '../../../domain/format';
import {MAX_MOMENT_DURATION_MS} from '../../../domain/moments';
import {DAY_MS} from '../../../domain/time';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Screen from '../../components/Screen';
import {useTimeFormat} from '../../hooks/useTimeFormat';
import TimeRangeField from './TimeRangeField';

const ERROR_MESSAGES = {
  NOT_CONNECTED: 'Choose who you were with.',
  ONGOING: 'You’re together again. You can change this moment once it has ended.',
  FUTURE_TIME: 'That time is still to come. Choose one in the past.',
  END_NOT_AFTER_START:
    'The end must be after the start. If it ran past midnight, change the end date.',
  TOO_LONG: `A moment can last up to ${MAX_MOMENT_DURATION_MS / DAY_MS} days. Add a longer stay as several moments.`,
};

/** `onSave(range)` leaves the screen, or throws a CodedError. `children` precede the times. */
const CorrectionForm = ({title, subtitle, initialRange, connectionId, onSave, children}) => {
  const navigation = useNavigation();
  const {formatTimeRange} = useTimeFormat();
  const [range, setRange] = useState(initialRange);
  const [refusal, setRefusal] = useState(null);
  const isRefused = refusal?.range === range && refusal.connectionId === connectionId;

  const formatError = ({code, details: {overlappingMoment: other}}) =>
    other
      ? `You already have a moment together on ${formatDate(other.startAt, other.startOffsetMinutes, 'short')}, ${formatTimeRange(other)}.`
      : ERROR_MESSAGES[code];

  const save = () => {
    // A second tap can arrive during the closing transition.
    if (!navigation.isFocused()) {
      return;
    }
    try {
      onSave(range);
    } catch (error) {
      if (!(error instanceof CodedError)) {
        throw error;
      }
      setRefusal({range, connectionId, message: formatError(error)});
    }
  };

  const footer = (
    <>
      {isRefused && <Banner tone="error" icon="alert-circle-outline" message={refusal.message} />}
      <Button title="Save" onPress={save} />
    </>
  );

  return (
    <Screen title={title} subtitle={subtitle} footer={footer}>
      {children}
      <TimeRangeField range={range} onChange={setRange} />
    </Screen>
  );
};

export default CorrectionForm;
