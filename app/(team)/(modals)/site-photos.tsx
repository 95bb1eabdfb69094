export { SitePhotoViewerScreen as default } from '../../../src/features/photos';
