import { PixelRatio } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';

// drawViewHierarchyInRect, the iOS default, can return a blank image for a view wider than the screen.
const CAPTURE_OPTIONS = { format: 'png', useRenderInContext: true };

export function createViewCapture({ imageEditor }) {
  /** The width in points at which a view has pixelWidth pixels on this screen. */
  function getLayoutWidth(pixelWidth) {
    return pixelWidth / PixelRatio.get();
  }

  /** Returns the URI of a temporary JPEG of exactly size, which a fractional density misses by a pixel or two. */
  async function capture(view, size) {
    const capturedUri = await captureRef(view, CAPTURE_OPTIONS);
    try {
      // iOS returns a path without a scheme.
      const { uri } = await imageEditor.resize(
        capturedUri.startsWith('/') ? `file://${capturedUri}` : capturedUri,
        size,
      );
      return uri;
    } finally {
      releaseCapture(capturedUri);
    }
  }

  return { getLayoutWidth, capture };
}
