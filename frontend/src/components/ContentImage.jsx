import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { colors } from '../theme';

const FADE_DURATION_MS = 180;

/**
 * A published image that fades in from its ThumbHash placeholder. Without altText it is decorative.
 * A portrait image is often a statue, so it is fitted by portraitFit and never loses its top.
 */
export function ContentImage({ uri, placeholder, altText = '', portraitFit = 'cover', onLoad, style, ...props }) {
  const isMotionReduced = useReducedMotion();
  // A recycled list row gets another uri, so the state names the image that it describes.
  const [portraitUri, setPortraitUri] = useState(null);
  const isPortrait = portraitUri === uri;

  function handleLoad(event) {
    if (event.source.height > event.source.width) setPortraitUri(uri);
    onLoad?.(event);
  }

  return (
    <Image
      source={uri ? { uri } : null}
      recyclingKey={uri}
      contentFit={isPortrait ? portraitFit : 'cover'}
      contentPosition={isPortrait ? 'top' : 'center'}
      placeholder={placeholder ? { thumbhash: placeholder } : null}
      placeholderContentFit="cover"
      transition={isMotionReduced ? 0 : FADE_DURATION_MS}
      accessible={altText !== ''}
      aria-hidden={altText === ''}
      accessibilityLabel={altText}
      onLoad={handleLoad}
      style={[styles.image, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ image: { backgroundColor: colors.border } });
