import {getConnectionName} from '../../domain/connections';
import {resolveNoteMoment} from '../../domain/posters';
import Chip from '../components/Chip';
import ChipRow from '../components/ChipRow';
import SectionLabel from '../components/SectionLabel';
import ContentToggles from './ContentToggles';
import NotePicker from './NotePicker';
import PhotoPicker from './PhotoPicker';

/** `draft` is the result of usePosterDraft. The photos come last; `onRevealPhotos` scrolls there. */
const PosterControls = ({draft, onRevealPhotos}) => {
  const {connections, source, content, options, changeOptions} = draft;
  const canChoosePhotos = options.showsPhotos && source.photos.length > 0;

  const renderPersonChip = (connectionId, title) => (
    <Chip
      key={connectionId}
      role="radio"
      title={title}
      isSelected={connectionId === options.connectionId}
      onPress={() => {
        if (connectionId !== options.connectionId) {
          changeOptions({connectionId, photoIds: null, noteMomentId: null});
        }
      }}
    />
  );

  return (
    <>
      {connections.length > 1 && (
        <ChipRow isScrollable role="radiogroup" label="Who it is about">
          {renderPersonChip(null, 'Everyone')}
          {connections.map(connection =>
            renderPersonChip(connection.id, getConnectionName(connection)),
          )}
        </ChipRow>
      )}
      <SectionLabel>Show on poster</SectionLabel>
      <ContentToggles source={source} options={options} onChange={changeOptions}>
        {canChoosePhotos && (
          <Chip icon="image-multiple-outline" title="Choose photos" onPress={onRevealPhotos} />
        )}
        {options.showsNote && source.noteMoments.length > 1 && (
          <NotePicker
            noteMoments={source.noteMoments}
            selectedMoment={resolveNoteMoment(source, options)}
            onSelect={noteMomentId => changeOptions({noteMomentId})}
          />
        )}
      </ContentToggles>
      {canChoosePhotos && (
        <PhotoPicker
          key={options.connectionId}
          photos={source.photos}
          selectedIds={content.photos.map(photo => photo.media.id)}
          onChange={photoIds => changeOptions({photoIds})}
        />
      )}
    </>
  );
};

export default PosterControls;
