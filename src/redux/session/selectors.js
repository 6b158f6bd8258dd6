export const selectIsLoaded = state => state.session.loadStatus === 'ready';
