export const selectProfile = state => state.profile;

export const selectIsOnboarded = state => state.profile?.isOnboarded ?? false;
