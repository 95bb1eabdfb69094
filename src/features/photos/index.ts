export { PhotoField } from './PhotoField';
export { PhotoImage } from './PhotoImage';
export { SitePhotosSection } from './SitePhotosSection';
export { SitePhotoViewerScreen } from './SitePhotoViewerScreen';
