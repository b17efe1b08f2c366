import { Camera, CameraView } from 'expo-camera';

export const camera = {
  /** The viewfinder. Its ref goes to `capturePhoto` once `onCameraReady` has fired. */
  Preview: CameraView,

  /** Android also reports an expired "Only this time" grant as `denied`, but asks again for it. */
  isDenied: async () => !(await Camera.getCameraPermissionsAsync()).canAskAgain,

  /** Resolves to whether the camera may be used. */
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,

  /** Resolves to the URI of a temporary file. */
  capturePhoto: async (preview) => (await preview.takePictureAsync()).uri,
};
