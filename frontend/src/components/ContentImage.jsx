import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { colors } from '../theme';

const FADE_DURATION_MS = 180;

/** A published image that fades in from its ThumbHash placeholder. Without altText it is decorative. */
export function ContentImage({ uri, placeholder, altText = '', style, ...props }) {
  const isMotionReduced = useReducedMotion();
  return (
    <Image
      source={uri ? { uri } : null}
      recyclingKey={uri}
      placeholder={placeholder ? { thumbhash: placeholder } : null}
      placeholderContentFit="cover"
      transition={isMotionReduced ? 0 : FADE_DURATION_MS}
      accessible={altText !== ''}
      aria-hidden={altText === ''}
      accessibilityLabel={altText}
      style={[styles.image, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ image: { backgroundColor: colors.border } });
