import { files } from '../../src/services/files.js';

const mockHandle = { readBytes: jest.fn(), writeBytes: jest.fn(), close: jest.fn() };
const mockOpenFile = jest.fn(() => mockHandle);
jest.mock('expo-file-system', () => ({
  File: jest.fn(() => ({ open: mockOpenFile })),
  FileMode: { ReadOnly: 'r', Append: 'wa' },
  Paths: {},
}));

beforeEach(() => jest.clearAllMocks());

test('reads a range through a read-only handle', async () => {
  mockHandle.readBytes.mockImplementation((length) => Uint8Array.of(mockHandle.offset, length));

  expect(await files.readRange('file:///picked.zip', 30, 4)).toEqual(Uint8Array.of(30, 4));
  expect(mockOpenFile).toHaveBeenCalledWith('r');
});

test('closes the handle when appending fails', async () => {
  mockHandle.writeBytes.mockImplementation(() => {
    throw new Error('No space left on device');
  });

  await expect(files.appendFile('cache/a.zip', Uint8Array.of(1))).rejects.toThrow('No space left');
  expect(mockHandle.close).toHaveBeenCalled();
});
