import {useEffect, useRef, useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import {SPACING} from '../../assets/dimensions';
import {getConnectionName} from '../../domain/connections';
import Chip from '../components/Chip';

// Leaves part of the previous chip visible, which shows that the row scrolls.
const SCROLL_MARGIN = 120;

/** Scrolls to the selected chip, because another screen can set the filter. */
const PersonFilter = ({connections, connectionId, onChange}) => {
  const scrollRef = useRef(null);
  const [offsetsById, setOffsetsById] = useState({});
  const selectedOffset = offsetsById[connectionId] ?? 0;

  useEffect(() => {
    scrollRef.current.scrollTo({x: Math.max(0, selectedOffset - SCROLL_MARGIN)});
  }, [selectedOffset]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
    >
      <View role="radiogroup" aria-label="Filter by person" style={styles.row}>
        <Chip
          role="radio"
          title="Everyone"
          isSelected={connectionId === null}
          onPress={() => onChange(null)}
        />
        {connections.map(connection => (
          <Chip
            key={connection.id}
            role="radio"
            title={getConnectionName(connection)}
            isSelected={connection.id === connectionId}
            onPress={() => onChange(connection.id)}
            onLayout={({nativeEvent: {layout}}) =>
              setOffsetsById(offsets => ({...offsets, [connection.id]: layout.x}))
            }
          />
        ))}
      </View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  scroll: {flexGrow: 0, flexShrink: 0, marginTop: 10, marginBottom: 2},
  row: {flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SPACING.lg},
});

export default PersonFilter;
