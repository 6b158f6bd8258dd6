import {selectMoment} from '../moments/selectors';

export const selectHighlight = state => state.highlight;

export const selectHighlightMoment = state => {
  const momentId = selectHighlight(state)?.momentId;
  return momentId ? selectMoment(state, momentId) : null;
};
