import {formatCount} from '../../../domain/format';
import {listClips, listPhotos} from '../../../domain/moments';

/** Returns `[{icon, color, label}]` for each kind of content that `moments` have. */
export const listMarks = moments => {
  const photoCount = moments.flatMap(listPhotos).length;
  const clipCount = moments.flatMap(listClips).length;
  return [
    moments.some(moment => moment.favorite) && {icon: 'heart', color: 'primary', label: 'favorite'},
    moments.some(moment => moment.note !== null) && {icon: 'text', label: 'note'},
    photoCount > 0 && {icon: 'image-outline', label: formatCount(photoCount, 'photo')},
    clipCount > 0 && {icon: 'microphone-outline', label: formatCount(clipCount, 'clip')},
  ].filter(Boolean);
};
