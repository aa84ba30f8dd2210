import { StyleSheet, View } from 'react-native';
import parthenonImage from '../../../assets/images/postcard-parthenon.webp';
import sounionImage from '../../../assets/images/postcard-sounion.webp';
import { PostcardCard } from '../../features/postcards/components/PostcardCard';
import { shadows, spacing } from '../../theme';

const BLANK_TEXT = { caption: '', siteName: '', imageCredit: null };

/** The illustration of the empty state. */
export function SampleCards() {
  return (
    <View aria-hidden style={styles.cards}>
      <View style={[styles.card, styles.back]}>
        <PostcardCard card={{ ...BLANK_TEXT, templateId: 'classic' }} imageSource={parthenonImage} width={204} />
      </View>
      <View style={[styles.card, styles.front]}>
        <PostcardCard card={{ ...BLANK_TEXT, templateId: 'meander' }} imageSource={sounionImage} width={210} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { width: 272, height: 200, marginBottom: spacing.xl },
  card: { position: 'absolute', overflow: 'hidden', borderRadius: spacing.xs, ...shadows.floating },
  back: { top: 10, left: 0, transform: [{ rotate: '-8deg' }] },
  front: { bottom: 4, right: 0, transform: [{ rotate: '6deg' }] },
});
