// Mocks the camera, the image picker and the image manipulator. Like the native modules, they
// create real files in the app's cache. Import this module before anything that loads them.
import { renderApp } from './render-app';

export const CAMERA_PERMISSIONS = {
  granted: { status: 'granted', canAskAgain: true },
  undetermined: { status: 'undetermined', canAskAgain: true },
  denied: { status: 'denied', canAskAgain: true },
  blocked: { status: 'denied', canAskAgain: false },
};

let mockDevices;

jest.mock('expo-camera', () => {
  const { useEffect, useImperativeHandle } = jest.requireActual('react');
  const { createPermissionHook } = jest.requireActual('expo-modules-core');
  return {
    useCameraPermissions: createPermissionHook({
      getMethod: () => mockDevices.getPermission(),
      requestMethod: () => mockDevices.requestPermission(),
    }),
    CameraView({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ takePictureAsync: mockDevices.takePicture }));
      useEffect(() => {
        mockDevices.cameraProps = props;
        props.onCameraReady();
      });
      return null;
    },
  };
});

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: () => mockDevices.pickImage(),
  getPendingResultAsync: () => mockDevices.getPendingResult(),
}));

jest.mock('expo-image-manipulator', () => {
  const image = {
    width: 900,
    height: 1200,
    saveAsync: () => mockDevices.saveImage(),
    release() {},
  };
  return {
    SaveFormat: { JPEG: 'jpeg' },
    ImageManipulator: { manipulate: () => ({ renderAsync: async () => image, release() {} }) },
  };
});

function createDevices({ fileStorage, cryptography }, permission) {
  async function createImageFile(directoryName) {
    const path = `cache/${directoryName}/${cryptography.createUuid()}.jpg`;
    await fileStorage.writeFile(path, Uint8Array.of(0xff, 0xd8));
    return { uri: await fileStorage.getUri(path) };
  }

  return {
    getPermission: jest.fn(async () => CAMERA_PERMISSIONS[permission]),
    requestPermission: jest.fn(async () => CAMERA_PERMISSIONS.granted),
    takePicture: jest.fn(() => createImageFile('Camera')),
    pickImage: jest.fn(async () => ({
      canceled: false,
      assets: [await createImageFile('ImagePicker')],
    })),
    getPendingResult: jest.fn(async () => null),
    saveImage: jest.fn(() => createImageFile('ImageManipulator')),
  };
}

/** Takes the options of renderApp, and the camera's initial permission. */
export async function renderAppWithDevices({ permission = 'granted', seed, ...options } = {}) {
  const app = await renderApp({
    ...options,
    seed: async (database, services) => {
      mockDevices = createDevices(services, permission);
      await seed?.(database, services);
    },
  });
  const { listDirectory } = app.services.fileStorage;

  return {
    ...app,
    devices: mockDevices,
    listSavedImages: () => listDirectory('documents/receipts'),
    async listCachedImages() {
      const directoryNames = ['Camera', 'ImagePicker', 'ImageManipulator', 'receipt-drafts'];
      const nameLists = directoryNames.map((name) => listDirectory(`cache/${name}`));
      return (await Promise.all(nameLists)).flat();
    },
  };
}
