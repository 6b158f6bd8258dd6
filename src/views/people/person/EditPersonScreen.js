import {useSelector} from 'react-redux';

import {selectConnection} from '../../../redux/connections/selectors';
import Button from '../../components/Button';
import Screen from '../../components/Screen';
import {useGoBack} from '../../hooks/useGoBack';
import NicknameField from './NicknameField';
import PictureEditor from './PictureEditor';

const EditPersonScreen = ({route}) => {
  const goBack = useGoBack();
  const connection = useSelector(state => selectConnection(state, route.params.connectionId));

  return (
    <Screen
      title="Nickname and picture"
      subtitle="Only you see these"
      footer={<Button title="Done" onPress={goBack} />}
    >
      {connection && (
        <>
          <PictureEditor connection={connection} />
          <NicknameField connection={connection} />
        </>
      )}
    </Screen>
  );
};

export default EditPersonScreen;
