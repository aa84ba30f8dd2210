import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../common/ServicesContext';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { POSTCARD_ASPECT_RATIO } from '../../features/postcards/postcardFormat';
import { colors, spacing } from '../../theme';
import { ImageCropper } from './ImageCropper';
import { PointImageChoices } from './PointImageChoices';
import { useImageSources } from './useImageSources';

export function ImageStep({ draft, details, point, width, run }) {
  const { t } = useTranslation();
  const { adapters, postcards } = useServices();
  const { deniedSources, choosePointImage, pickImage } = useImageSources({ draft, details, point, run });
  const size = { width, height: width / POSTCARD_ASPECT_RATIO };
  const settingsAction = { label: t('common.open_settings'), onPress: adapters.openSettings };
  const sourceButtonProps = { isCompact: true, variant: 'outline', style: styles.sourceButton };

  return (
    <View style={styles.step}>
      {draft.source ? (
        <ImageCropper
          key={draft.source.uri}
          source={draft.source}
          crop={draft.crop}
          size={size}
          onChange={(crop) => postcards.updateDraft({ crop, imageUri: null })}
        />
      ) : (
        <View style={[styles.emptyFrame, size]}>
          <Icon name="image-outline" size={48} color="switchTrack" />
        </View>
      )}
      {point.imageKeys.length > 0 && (
        <PointImageChoices
          point={point}
          details={details}
          selectedKey={draft.source?.imageKey}
          onChange={choosePointImage}
        />
      )}
      {deniedSources.gallery ? (
        <Notice icon="image-off-outline" message={t('postcard_editor.photos_denied')} action={settingsAction} />
      ) : (
        <>
          <View style={styles.sourceButtons}>
            <Button
              {...sourceButtonProps}
              icon="image-multiple-outline"
              label={t('postcard_editor.gallery')}
              onPress={() => pickImage('gallery')}
            />
            <Button
              {...sourceButtonProps}
              icon="camera-outline"
              label={t('postcard_editor.camera')}
              disabled={deniedSources.camera}
              onPress={() => pickImage('camera')}
            />
          </View>
          {deniedSources.camera && (
            <Notice icon="camera-off-outline" message={t('postcard_editor.camera_denied')} action={settingsAction} />
          )}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { gap: spacing.lg },
  emptyFrame: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: spacing.xs,
    backgroundColor: colors.border,
  },
  sourceButtons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  sourceButton: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});
