import { Camera } from 'expo-camera';
import { camera } from '../../src/services/camera.js';

jest.mock('expo-camera', () => ({ Camera: { getCameraPermissionsAsync: jest.fn() } }));

test.each([
  ['undetermined', false],
  ['granted', false],
  ['denied', true],
])('reports the permission status %s as isDenied %s', async (status, expected) => {
  Camera.getCameraPermissionsAsync.mockResolvedValue({ status });

  expect(await camera.isDenied()).toBe(expected);
});
