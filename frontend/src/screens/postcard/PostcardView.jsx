import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { joinLabels } from '../../common/joinLabels';
import { goBack } from '../../common/navigation';
import { useServices } from '../../common/ServicesContext';
import { useAnnouncement } from '../../common/useAnnouncement';
import { useFormatters } from '../../common/useFormatters';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { ContentImage } from '../../components/ContentImage';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { FormLayout } from '../../features/postcards/components/FormLayout';
import { POSTCARD_ASPECT_RATIO } from '../../features/postcards/postcardFormat';
import { useAction } from '../../features/postcards/useAction';
import { useCardWidth } from '../../features/postcards/useCardWidth';
import { shadows, spacing } from '../../theme';
import { CaptionEditor } from './CaptionEditor';

export function PostcardView({ postcard, isJustSaved }) {
  const { t } = useTranslation();
  const { adapters, postcards } = useServices();
  const { formatDate } = useFormatters();
  const width = useCardWidth();
  const { run, runningName, failedName } = useAction();
  const [mode, setMode] = useState('viewing');
  const uri = adapters.fileStorage.getUri(postcard.renderedUri);
  useAnnouncement(isJustSaved ? t('postcards.saved') : null);

  function handleDelete() {
    setMode('viewing');
    return run('delete', () => postcards.remove(postcard.id).then(goBack));
  }

  if (mode === 'editing') return <CaptionEditor postcard={postcard} onClose={() => setMode('viewing')} />;

  const deleteButton = (
    <IconButton
      icon="trash-can-outline"
      color="danger"
      label={t('common.delete')}
      onPress={() => setMode('deleting')}
    />
  );
  return (
    <Screen>
      <FormLayout
        header={
          <ScreenHeader
            title={postcard.siteName}
            subtitle={formatDate(postcard.createdAt)}
            trailingButton={deleteButton}
          />
        }
        errorMessage={failedName && t(`postcards.${failedName}_failed`)}
        actions={[
          {
            variant: 'outline',
            icon: 'pencil-outline',
            label: t('postcards.edit_caption'),
            onPress: () => setMode('editing'),
          },
          {
            icon: 'share-variant-outline',
            label: t('postcards.share'),
            isBusy: runningName === 'share',
            onPress: () => run('share', () => adapters.shareImage(uri)),
          },
        ]}
      >
        <ContentImage
          uri={uri}
          cachePolicy="memory"
          altText={joinLabels(t('postcards.card_label', { siteName: postcard.siteName }), postcard.caption)}
          style={[styles.card, { width }]}
        />
        {isJustSaved && (
          <Notice
            icon="check-circle-outline"
            message={t('postcards.saved')}
            action={{ label: t('postcards.title'), onPress: () => router.dismissTo('/postcards') }}
          />
        )}
      </FormLayout>
      {mode === 'deleting' && (
        <ConfirmationSheet
          isDestructive
          title={t('postcards.delete_title')}
          message={t('postcards.delete_message')}
          confirmLabel={t('postcards.delete')}
          onConfirm={handleDelete}
          onCancel={() => setMode('viewing')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: {
    aspectRatio: POSTCARD_ASPECT_RATIO,
    alignSelf: 'center',
    marginVertical: 'auto',
    borderRadius: spacing.xs,
    ...shadows.floating,
  },
});
