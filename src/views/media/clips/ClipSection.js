import {useState} from 'react';

import {MAX_CLIP_COUNT} from '../../../domain/media';
import {listClips} from '../../../domain/moments';
import Button from '../../components/Button';
import PermissionDialog from '../../components/PermissionDialog';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {usePermission} from '../../hooks/usePermission';
import {useToast} from '../../hooks/useToast';
import DeleteMediaDialog from '../DeleteMediaDialog';
import ErrorNotice from '../ErrorNotice';
import MediaSection from '../MediaSection';
import {useErrorNotice} from '../useErrorNotice';
import ClipRecorder from './ClipRecorder';
import ClipRow from './ClipRow';
import {useClipPlayer} from './useClipPlayer';
import {useClipRecorder} from './useClipRecorder';

const RECORDING_FAILURE = 'The clip couldn’t be recorded. Another app may be using the microphone.';
const PLAYBACK_FAILURE = 'This clip couldn’t be played.';

const ClipSection = ({moment}) => {
  const showToast = useToast();
  const microphone = usePermission('microphone');
  const recorder = useClipRecorder(moment.id);
  const player = useClipPlayer();
  const {showErrors, clearNotice, noticeProps} = useErrorNotice();
  const [clipToDelete, setClipToDelete] = useState(null);
  const clips = listClips(moment);

  const [startRecording] = useAsyncAction(async () => {
    clearNotice();
    player.stop();
    try {
      if ((await microphone.ensurePermission()) && (await recorder.record())) {
        showToast('Clip saved');
      }
    } catch (error) {
      showErrors([error], {fallbackMessage: RECORDING_FAILURE});
    }
  });

  const playClip = clip => {
    clearNotice();
    player.play(clip).catch(error => showErrors([error], {fallbackMessage: PLAYBACK_FAILURE}));
  };

  const confirmDeletion = clip => {
    player.stop();
    setClipToDelete(clip);
  };

  return (
    <MediaSection title="Clips" count={clips.length} maxCount={MAX_CLIP_COUNT}>
      {clips.map((clip, index) => (
        <ClipRow
          key={clip.id}
          clip={clip}
          number={index + 1}
          elapsedMs={player.playback?.clipId === clip.id ? player.playback.elapsedMs : null}
          isDisabled={recorder.progress !== null}
          onPlay={() => playClip(clip)}
          onStop={player.stop}
          onDelete={() => confirmDeletion(clip)}
        />
      ))}
      <ErrorNotice {...noticeProps} />
      {recorder.progress && <ClipRecorder {...recorder.progress} onStop={recorder.stop} />}
      {!recorder.progress && clips.length < MAX_CLIP_COUNT && (
        <Button
          variant="tonal"
          icon="microphone-outline"
          title="Record a clip"
          onPress={() => void startRecording()}
        />
      )}
      <PermissionDialog {...microphone.dialogProps} />
      {clipToDelete && (
        <DeleteMediaDialog
          momentId={moment.id}
          media={clipToDelete}
          onClose={() => setClipToDelete(null)}
        />
      )}
    </MediaSection>
  );
};

export default ClipSection;
