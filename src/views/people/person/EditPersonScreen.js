import {useSelector} from 'react-redux';

import {selectConnection} from '../../../redux/connections/selectors';
import Button from '../../components/Button';
import Screen from '../../components/Screen';
import NicknameField from './NicknameField';
import PictureEditor from './PictureEditor';

const EditPersonScreen = ({navigation, route}) => {
  const connection = useSelector(state => selectConnection(state, route.params.connectionId));

  return (
    <Screen
      title="Nickname and picture"
      subtitle="Only you see these"
      footer={<Button title="Done" onPress={() => navigation.isFocused() && navigation.goBack()} />}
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
