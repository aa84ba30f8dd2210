import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ContentImage } from '../../components/ContentImage';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { usePointImages } from '../../features/points/usePointImages';
import { colors, radii, spacing } from '../../theme';

export function PointImageChoices({ point, details, selectedKey, onChange }) {
  const { t } = useTranslation();
  const images = usePointImages(point, details);
  return (
    <View style={styles.section}>
      <Text variant="bodyBold">{t('postcard_editor.point_images')}</Text>
      <View role="radiogroup" aria-label={t('postcard_editor.point_images')} style={styles.choices}>
        {images.map(({ imageKey, uri, placeholder, altText }) => (
          <Touchable
            key={imageKey}
            role="radio"
            aria-label={altText}
            aria-checked={imageKey === selectedKey}
            onPress={() => onChange(imageKey)}
            style={[styles.choice, imageKey === selectedKey && styles.selected]}
          >
            <ContentImage uri={uri} placeholder={placeholder} style={styles.image} />
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  choice: {
    padding: 2,
    borderWidth: 2.5,
    borderColor: colors.backgroundTransparent,
    borderRadius: radii.thumbnail + 4,
  },
  selected: { borderColor: colors.accentText },
  image: { width: 72, height: 72, borderRadius: radii.thumbnail },
});
