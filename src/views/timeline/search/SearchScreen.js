import {useDeferredValue, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {SPACING} from '../../../assets/dimensions';
import Chip from '../../components/Chip';
import ChipRow from '../../components/ChipRow';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import TextField from '../../components/TextField';
import SearchResults from './SearchResults';

const MAX_QUERY_LENGTH = 200;

const FILTERS = [
  {name: 'favorites', title: 'Favorites', icon: 'heart-outline'},
  {name: 'photos', title: 'Photos', icon: 'image-outline'},
  {name: 'clips', title: 'Clips', icon: 'microphone-outline'},
];

const SearchScreen = () => {
  const [query, setQuery] = useState('');
  const [filterNames, setFilterNames] = useState([]);
  // The typed character is drawn first, and the results follow.
  const deferredQuery = useDeferredValue(query);

  const toggleFilter = name =>
    setFilterNames(names =>
      names.includes(name) ? names.filter(other => other !== name) : [...names, name],
    );

  const field = (
    <TextField
      label="Search notes, people and places"
      isLabelHidden
      placeholder="Notes, people and places"
      autoFocus
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={MAX_QUERY_LENGTH}
      value={query}
      onChangeText={setQuery}
      trailing={
        query !== '' && (
          <IconButton
            icon="close-circle"
            label="Clear search"
            size={20}
            color="secondaryText"
            onPress={() => setQuery('')}
          />
        )
      }
      style={styles.field}
    />
  );

  return (
    <Screen isScrollable={false} titleContent={field}>
      <View style={styles.filters}>
        <ChipRow isScrollable label="Filters">
          {FILTERS.map(({name, title, icon}) => (
            <Chip
              key={name}
              role="checkbox"
              title={title}
              icon={icon}
              isSelected={filterNames.includes(name)}
              onPress={() => toggleFilter(name)}
            />
          ))}
        </ChipRow>
      </View>
      <SearchResults
        query={deferredQuery}
        filterNames={filterNames}
        onFiltersChange={setFilterNames}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  field: {marginLeft: -SPACING.xs, marginRight: -SPACING.xs},
  filters: {paddingHorizontal: SPACING.lg, paddingTop: 10},
});

export default SearchScreen;
