import { SIGN_LANGUAGE } from '@meandros/protocol';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { HeroLayout, useToolbarHeight } from '../../components/HeroLayout';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useRememberSite } from '../../features/points/useRememberSite';
import { LanguageButton } from '../../features/preferences/components/LanguageButton';
import { useLanguage, useLocalize } from '../../features/preferences/usePreference';
import { colors, layout, radii, spacing } from '../../theme';
import { Narration } from './audio/Narration';
import { FavouriteButton } from './FavouriteButton';
import { HeroGallery, InlineGallery } from './gallery/Gallery';
import { PointFooter } from './PointFooter';
import { PointHeading } from './PointHeading';
import { PointText } from './PointText';
import { ShowLocationButton } from './ShowLocationButton';
import { usePointTour } from './usePointTour';
import { NarratedVideo, SignVideo } from './video/PointVideo';

export function PointPage({ site, details, point, isAutoplayAllowed }) {
  const { t } = useTranslation();
  const isSignLanguage = useLanguage() === SIGN_LANGUAGE;
  const title = useLocalize()(point.titles);
  const toolbarHeight = useToolbarHeight();
  const activeTour = usePointTour(point, details);
  const isSignVideoFirst = isSignLanguage && point.signVideoKey !== undefined;
  const narration = <Narration site={site} details={details} point={point} isAutoplayAllowed={isAutoplayAllowed} />;
  useRememberSite(site.id);

  return (
    <HeroLayout
      title={title}
      background="surface"
      bottomInset={spacing.xl}
      toolbarButtons={
        <>
          <LanguageButton variant="scrim" />
          <FavouriteButton point={point} />
        </>
      }
      footer={<PointFooter point={point} details={details} activeTour={activeTour} />}
    >
      {isSignVideoFirst ? (
        <View style={[styles.signVideo, { paddingTop: toolbarHeight }]}>
          <SignVideo point={point} />
        </View>
      ) : (
        <HeroGallery point={point} details={details} />
      )}
      <View style={styles.sheet}>
        <View style={styles.content}>
          <PointHeading site={site} point={point} activeTour={activeTour} />
          {isSignLanguage && !isSignVideoFirst && <Notice icon="sign-language" message={t('point.no_sign_video')} />}
          {!isSignLanguage && narration}
          <PointText point={point} />
          {isSignVideoFirst && <InlineGallery point={point} details={details} />}
          {point.videoKey && (
            <View style={styles.video}>
              <Text variant="heading" role="heading">
                {t('point.video')}
              </Text>
              <NarratedVideo point={point} />
            </View>
          )}
          {isSignLanguage && narration}
          <ShowLocationButton site={site} point={point} />
        </View>
      </View>
    </HeroLayout>
  );
}

const styles = StyleSheet.create({
  signVideo: { paddingBottom: radii.sheet, backgroundColor: colors.surfaceInverse },
  sheet: {
    marginTop: -radii.sheet,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  content: { ...layout.column, paddingHorizontal: spacing.page, paddingTop: spacing.page, gap: spacing.lg },
  video: { gap: spacing.sm },
});
