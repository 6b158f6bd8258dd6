import {AppState} from 'react-native';

// AppState can also be null or 'unknown' during launch.
const normalizeState = state => (state === 'active' || state === 'inactive' ? state : 'background');

export const createAppState = () => ({
  getState: () => normalizeState(AppState.currentState),

  subscribe: listener => {
    const subscription = AppState.addEventListener('change', state =>
      listener(normalizeState(state)),
    );
    return () => subscription.remove();
  },
});
