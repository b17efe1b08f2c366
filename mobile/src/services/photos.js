import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { getMediaLibraryPermissionsAsync, launchImageLibraryAsync } from 'expo-image-picker';

const MAX_EDGE_PX = 2048;
const JPEG_QUALITY = 0.8;

/** Calls `task` with the rendered image, then frees the native bitmap. */
async function withRenderedImage(context, task) {
  let image;
  try {
    image = await context.renderAsync();
    return await task(image);
  } finally {
    image?.release();
    context.release();
  }
}

const saveJpeg = async (image) =>
  (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;

export const photos = {
  isLibraryDenied: async () => (await getMediaLibraryPermissionsAsync()).status === 'denied',

  /** Resolves to the URIs of up to `limit` photos. The system's picker needs no permission. */
  async pickFromLibrary(limit) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: limit > 1,
      selectionLimit: limit,
      orderedSelection: true,
    });
    // Android's fallback picker ignores selectionLimit.
    return (assets ?? []).slice(0, limit).map((asset) => asset.uri);
  },

  /**
   * Resolves to the URI of a temporary JPEG of at most MAX_EDGE_PX. Decoding applies the EXIF
   * orientation, and encoding writes the pixels alone, without the source's location.
   */
  compressPhoto: (uri) =>
    withRenderedImage(ImageManipulator.manipulate(uri), (image) => {
      if (Math.max(image.width, image.height) <= MAX_EDGE_PX) return saveJpeg(image);
      const size = image.width > image.height ? { width: MAX_EDGE_PX } : { height: MAX_EDGE_PX };
      return withRenderedImage(ImageManipulator.manipulate(image).resize(size), saveJpeg);
    }),
};
