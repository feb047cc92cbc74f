export { CameraGallery } from './CameraGallery';
export { CameraScreen } from './CameraScreen';
export { CameraSheet } from './CameraSheet';
