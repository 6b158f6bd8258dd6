import {StyleSheet, View} from 'react-native';

import {SPACING} from '../../../assets/dimensions';
import Button from '../../components/Button';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import {useServices} from '../../hooks/useServices';
import {CAUSE_DESCRIPTIONS} from './causeDescriptions';
import {useRemedy} from './useRemedy';

const describeCause = (cause, os) => {
  const {message, androidSteps, iosSteps} = CAUSE_DESCRIPTIONS[cause];
  return [message, os === 'ios' ? iosSteps : androidSteps].filter(Boolean).join(' ');
};

const RequirementRow = ({requirement: {title, icon, metMessage, cause}}) => {
  const {platform} = useServices();
  const remedy = useRemedy(cause);

  return (
    <View>
      <ListRow
        icon={icon}
        title={title}
        subtitle={cause ? describeCause(cause, platform.os) : metMessage}
        trailing={
          <Icon name={cause ? 'alert' : 'check-circle'} color={cause ? 'warning' : 'success'} />
        }
      />
      {remedy && (
        <Button
          title={remedy.title}
          label={`${remedy.title}: ${title}`}
          variant="tonal"
          isCompact
          onPress={remedy.onPress}
          style={styles.remedy}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  remedy: {marginHorizontal: 14, marginBottom: SPACING.md},
});

export default RequirementRow;
