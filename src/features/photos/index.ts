export { PhotoPickerField } from './PhotoPickerField';
export { PhotoImage } from './PhotoImage';
export { PhotoSyncLabel } from './PhotoSyncLabel';
export { SitePhotosSection } from './SitePhotosSection';
export { SitePhotoViewerScreen } from './SitePhotoViewerScreen';
export { usePhotoPicker } from './usePhotoPicker';
