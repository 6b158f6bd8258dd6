import {useState} from 'react';
import {useDispatch} from 'react-redux';

import {listMapLinks} from '../../../redux/places/thunks';
import BottomSheet from '../../components/BottomSheet';
import Chip from '../../components/Chip';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useServices} from '../../hooks/useServices';
import {useToast} from '../../hooks/useToast';

const NO_APP_MESSAGE = 'No maps app on this phone can open it. Install one and try again.';

const OpenInMapsChip = ({point}) => {
  const dispatch = useDispatch();
  const {links} = useServices();
  const showToast = useToast();
  const [choices, setChoices] = useState([]);

  const openLink = ({url}) => {
    setChoices([]);
    return links.openUrl(url).catch(() => showToast(NO_APP_MESSAGE));
  };

  const [openInMaps] = useAsyncAction(async () => {
    const mapLinks = await dispatch(listMapLinks(point));
    if (mapLinks.length === 0) {
      showToast(NO_APP_MESSAGE);
    } else if (mapLinks.length === 1) {
      await openLink(mapLinks[0]);
    } else {
      setChoices(mapLinks);
    }
  });

  return (
    <>
      <Chip title="Open in maps" onPress={() => void openInMaps()} />
      <BottomSheet
        isVisible={choices.length > 0}
        title="Open in maps"
        subtitle="The app gets the pin and nothing else."
        onClose={() => setChoices([])}
      >
        <ListCard>
          {choices.map(choice => (
            <ListRow
              key={choice.url}
              icon="map-outline"
              title={choice.appName}
              onPress={() => openLink(choice)}
            />
          ))}
        </ListCard>
      </BottomSheet>
    </>
  );
};

export default OpenInMapsChip;
