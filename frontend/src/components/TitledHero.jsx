import { StyleSheet, View } from 'react-native';
import { layout, radii, spacing } from '../theme';
import { ContentImage } from './ContentImage';
import { useHeroHeight, useToolbarHeight } from './HeroLayout';
import { Scrim } from './Scrim';
import { Text } from './Text';

/** The first child of a HeroLayout: an image with a title on it. */
export function TitledHero({ uri, placeholder, title, subtitle }) {
  const minHeight = useHeroHeight();
  const paddingTop = useToolbarHeight();
  return (
    <View style={[styles.hero, { minHeight, paddingTop }]}>
      <ContentImage uri={uri} placeholder={placeholder} style={StyleSheet.absoluteFill} />
      <Scrim style={styles.scrim}>
        <View style={styles.titles}>
          <Text variant="title" role="heading" color="textInverse">
            {title}
          </Text>
          <Text variant="captionBold" color="textInverse">
            {subtitle}
          </Text>
        </View>
      </Scrim>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
  },
  scrim: { paddingHorizontal: 0, paddingBottom: spacing.page },
  titles: { ...layout.column, paddingHorizontal: spacing.page, gap: 2 },
});
