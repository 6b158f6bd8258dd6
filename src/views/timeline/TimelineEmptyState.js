import {useNavigation} from '@react-navigation/native';
import {ScrollView, StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';

import {SPACING} from '../../assets/dimensions';
import {getConnectionName, isConnected} from '../../domain/connections';
import {selectConnection} from '../../redux/connections/selectors';
import {selectConnectedPeople} from '../../redux/timeline/selectors';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import TimelineNotices from './TimelineNotices';

const TimelineEmptyState = ({connectionId}) => {
  const navigation = useNavigation();
  const connection = useSelector(state => selectConnection(state, connectionId));
  const hasConnectedPeople = useSelector(selectConnectedPeople).length > 0;
  const canAddMoment = connection ? isConnected(connection) : hasConnectedPeople;

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <TimelineNotices />
      {connection || hasConnectedPeople ? (
        <EmptyState
          title={
            connection ? `No moments with ${getConnectionName(connection)} yet` : 'No moments yet'
          }
          message={
            canAddMoment
              ? 'Spend a few minutes together with your phones nearby, and it shows up here by itself.'
              : 'Reconnect in People to save moments together again.'
          }
        >
          {canAddMoment && (
            <Button
              title="Add a missed moment"
              icon="plus"
              variant="tonal"
              onPress={() => navigation.navigate('AddMoment', {connectionId})}
            />
          )}
        </EmptyState>
      ) : (
        <EmptyState
          title="Connect with someone to start"
          message="Scan each other’s codes once. After that, your time together shows up here by itself."
        >
          <Button
            title="Go to People"
            icon="account-multiple-outline"
            onPress={() => navigation.navigate('People')}
          />
        </EmptyState>
      )}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: {flexGrow: 1, gap: SPACING.md, padding: SPACING.lg},
});

export default TimelineEmptyState;
