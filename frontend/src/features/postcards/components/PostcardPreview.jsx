import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { joinLabels } from '../../../common/joinLabels';
import { useAdapters } from '../../../common/ServicesContext';
import { shadows, spacing } from '../../../theme';
import { PostcardCard } from './PostcardCard';

/** A draft or a postcard, drawn live. */
export function PostcardPreview({ card, width }) {
  const { t } = useTranslation();
  const { fileStorage } = useAdapters();
  return (
    <View
      accessible
      role="img"
      aria-label={joinLabels(t('postcards.card_label', { siteName: card.siteName }), card.caption)}
      style={styles.preview}
    >
      <PostcardCard card={card} imageSource={{ uri: fileStorage.getUri(card.imageUri) }} width={width} />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { alignSelf: 'center', overflow: 'hidden', borderRadius: spacing.xs, ...shadows.floating },
});
