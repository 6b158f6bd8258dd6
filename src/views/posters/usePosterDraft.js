import {useMemo, useState} from 'react';
import {useSelector} from 'react-redux';

import {createPosterContent, DEFAULT_POSTER_OPTIONS} from '../../domain/posters';
import {selectBookCover} from '../../redux/books/selectors';
import {selectPosterConnections, selectPosterSource} from '../../redux/posters/selectors';

/** Holds the user's choices for one poster. They are not stored, so each poster starts private. */
export const usePosterDraft = monthKey => {
  const [options, setOptions] = useState(DEFAULT_POSTER_OPTIONS);
  const connections = useSelector(state => selectPosterConnections(state, monthKey));
  // A notification can lead to a screen that hides the chosen person or deletes their moments.
  if (options.connectionId && !connections.some(({id}) => id === options.connectionId)) {
    setOptions(DEFAULT_POSTER_OPTIONS);
  }
  const source = useSelector(state => selectPosterSource(state, monthKey, options.connectionId));
  const coverMediaId = useSelector(state => selectBookCover(state, monthKey)?.id);
  const content = useMemo(
    () => createPosterContent({monthKey, source, options, coverMediaId}),
    [monthKey, source, options, coverMediaId],
  );
  const changeOptions = changes => setOptions(current => ({...current, ...changes}));

  return {connections, source, content, options, changeOptions};
};
