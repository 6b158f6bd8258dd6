import {useSelector} from 'react-redux';

import {selectNearbyPlaces} from '../../../redux/places/selectors';
import BottomSheet from '../../components/BottomSheet';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import TextField from '../../components/TextField';
import {useToast} from '../../hooks/useToast';
import NearbyPlaceList from './NearbyPlaceList';
import {usePlaceNameForm} from './usePlaceNameForm';

const NAMING_TITLES = {title: 'Name place', subtitle: 'The pin stays where it was recorded.'};
const RENAMING_TITLES = {title: 'Rename place', subtitle: 'Every moment here gets the new name.'};

/** It stays mounted while closed, so that closing it by accident keeps what was typed. */
const NamePlaceSheet = ({isVisible, momentId, point, onClose}) => {
  const showToast = useToast();
  const nearbyPlaces = useSelector(state => selectNearbyPlaces(state, point));
  const onSaved = () => {
    showToast('Place saved');
    onClose();
  };
  const form = usePlaceNameForm({momentId, point, onSaved});
  const showsList = nearbyPlaces.length > 0 && !form.isRenaming;

  // The field is in the footer, so that a long list never scrolls it under the keyboard.
  const footer = (
    <>
      <TextField
        label={showsList ? 'Or type a name' : 'Place name'}
        placeholder="Corner café"
        {...form.fieldProps}
      />
      <ButtonRow>
        {form.isRenaming && <Button variant="tonal" title="Cancel" onPress={form.cancelRenaming} />}
        {!form.isRenaming && form.selectedPlace && (
          <Button
            variant="tonal"
            title="Rename"
            label={`Rename ${form.selectedPlace.name}`}
            onPress={form.startRenaming}
          />
        )}
        <Button title="Save" onPress={form.submit} />
      </ButtonRow>
    </>
  );

  return (
    <BottomSheet
      isVisible={isVisible}
      {...(form.isRenaming ? RENAMING_TITLES : NAMING_TITLES)}
      footer={footer}
      onClose={onClose}
    >
      {showsList && (
        <NearbyPlaceList
          nearbyPlaces={nearbyPlaces}
          selectedPlaceId={form.selectedPlace?.id}
          onChoose={form.choosePlace}
        />
      )}
    </BottomSheet>
  );
};

export default NamePlaceSheet;
