export const selectPhotoImport = state => state.photoImport;
