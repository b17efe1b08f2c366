import { PhotoViewerFrame } from './PhotoViewerFrame.jsx';
import { Sheet } from './Sheet.jsx';

/**
 * Shows photos over the whole screen: swipe between them, pinch or double-tap to zoom, and pull
 * down to close.
 * @param {object} props
 * @param {{ uri: string, caption?: string }[]} props.photos
 * @param {number | null} props.initialIndex The photo to show first. Null closes the viewer.
 * @param {() => void} props.onClose
 */
export function PhotoViewer({ initialIndex, ...frameProps }) {
  return (
    <Sheet
      Frame={PhotoViewerFrame}
      isOpen={initialIndex !== null}
      initialIndex={initialIndex}
      {...frameProps}
    />
  );
}
