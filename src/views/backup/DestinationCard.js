import {StyleSheet, View} from 'react-native';

import {SPACING} from '../../assets/dimensions';
import ListCard from '../components/ListCard';
import ListRow from '../components/ListRow';

/** One backup destination. `children` are its buttons and notices; `rows` follow them. */
const DestinationCard = ({icon, title, subtitle, rows, children}) => (
  <ListCard>
    <View>
      <ListRow icon={icon} title={title} subtitle={subtitle} />
      <View style={styles.actions}>{children}</View>
    </View>
    {rows}
  </ListCard>
);

const styles = StyleSheet.create({
  actions: {gap: SPACING.md, paddingHorizontal: 14, paddingBottom: 14},
});

export default DestinationCard;
