import {useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';

import {formatCountdown} from '../../../domain/format';
import IconButton from '../../components/IconButton';
import Text from '../../components/Text';
import {useServices} from '../../hooks/useServices';
import ClipCard from './ClipCard';
import Waveform from './Waveform';

const useIsFileMissing = fileName => {
  const {fileStore, reportError, storage} = useServices();
  const [isMissing, setIsMissing] = useState(false);

  useEffect(() => {
    fileStore
      .getByteCount(storage.getMediaPath(fileName))
      .then(byteCount => byteCount === null && setIsMissing(true), reportError);
  }, [fileName, fileStore, reportError, storage]);

  return isMissing;
};

/** `elapsedMs` is null unless this clip is playing. */
const ClipRow = ({clip, number, elapsedMs, isDisabled, onPlay, onStop, onDelete}) => {
  const isMissing = useIsFileMissing(clip.fileName);
  const buttonProps =
    elapsedMs === null
      ? {icon: 'play', label: `Play clip ${number}`, onPress: onPlay}
      : {icon: 'stop', label: `Stop clip ${number}`, onPress: onStop};

  return (
    <ClipCard buttonProps={{...buttonProps, isDisabled: isDisabled || isMissing}}>
      {isMissing ? (
        <Text variant="caption" color="secondaryText" style={styles.message}>
          This clip is missing from your phone.
        </Text>
      ) : (
        <>
          <Waveform levels={clip.levels} activeFraction={(elapsedMs ?? 0) / clip.durationMs} />
          <Text variant="caption" color="secondaryText" maxScale={1.5}>
            {formatCountdown(clip.durationMs - (elapsedMs ?? 0))}
          </Text>
        </>
      )}
      <IconButton
        icon="trash-can-outline"
        label={`Delete clip ${number}`}
        size={20}
        color="secondaryText"
        onPress={onDelete}
        style={styles.deleteButton}
      />
    </ClipCard>
  );
};

const styles = StyleSheet.create({
  message: {flex: 1},
  deleteButton: {marginLeft: -10, marginRight: -6},
});

export default ClipRow;
