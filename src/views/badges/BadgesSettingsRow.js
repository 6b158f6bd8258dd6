import {useNavigation} from '@react-navigation/native';

import ListRow from '../components/ListRow';

const BadgesSettingsRow = () => {
  const navigation = useNavigation();

  return (
    <ListRow icon="medal-outline" title="Badges" onPress={() => navigation.navigate('Badges')} />
  );
};

export default BadgesSettingsRow;
