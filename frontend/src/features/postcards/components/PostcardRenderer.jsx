import { useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAdapters } from '../../../common/ServicesContext';
import { colors } from '../../../theme';
import { POSTCARD_SIZE } from '../postcardFormat';
import { PostcardCard } from './PostcardCard';

const DISPLAY_TIMEOUT_MS = 10_000;

/**
 * Gives ref a render(card) function that returns the URI of a temporary full-size JPEG. Mount it first in a screen:
 * the card must be in the window to be captured, so it is drawn behind an opaque cover.
 */
export function PostcardRenderer({ ref }) {
  const { fileStorage, viewCapture } = useAdapters();
  const cardRef = useRef(null);
  const [job, setJob] = useState(null);

  async function render(card) {
    let timer;
    try {
      await new Promise((resolve, reject) => {
        const rejectJob = () => reject(new Error(`Image at imageUri "${card.imageUri}" was not displayed`));
        timer = setTimeout(rejectJob, DISPLAY_TIMEOUT_MS);
        setJob({ card, onImageDisplay: resolve, onImageError: rejectJob });
      });
      return await viewCapture.capture(cardRef.current, POSTCARD_SIZE);
    } finally {
      clearTimeout(timer);
      setJob(null);
    }
  }

  useImperativeHandle(ref, () => ({ render }));

  if (!job) return null;

  // A multiple of 3 makes both sides whole points, so no edge of the card is left partly covered.
  const layoutWidth = Math.ceil(viewCapture.getLayoutWidth(POSTCARD_SIZE.width) / 3) * 3;
  return (
    <View aria-hidden testID="postcard-renderer" style={[StyleSheet.absoluteFill, styles.container]}>
      <PostcardCard
        {...job}
        ref={cardRef}
        imageSource={{ uri: fileStorage.getUri(job.card.imageUri) }}
        width={layoutWidth}
      />
      <View style={[StyleSheet.absoluteFill, styles.cover]} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden', pointerEvents: 'none' },
  cover: { backgroundColor: colors.background },
});
