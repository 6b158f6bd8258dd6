import PhotoViewerScreen from './viewer/PhotoViewerScreen';

export const mediaRoutes = {PhotoViewer: PhotoViewerScreen};
