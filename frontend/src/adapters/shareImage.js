import * as Sharing from 'expo-sharing';
import { Dimensions } from 'react-native';

/** Opens the system share sheet for a local JPEG. The system does not tell a share from a cancellation. */
export function shareImage(uri) {
  const { width, height } = Dimensions.get('window');
  // An iPad shows the sheet as a popover, which needs an anchor.
  const anchor = { x: width / 2, y: height, width: 0, height: 0 };
  return Sharing.shareAsync(uri, { mimeType: 'image/jpeg', UTI: 'public.jpeg', anchor });
}
