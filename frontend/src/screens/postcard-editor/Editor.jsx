import { router } from 'expo-router';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../common/ServicesContext';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { CaptionField } from '../../features/postcards/components/CaptionField';
import { DiscardSheet } from '../../features/postcards/components/DiscardSheet';
import { PostcardPreview } from '../../features/postcards/components/PostcardPreview';
import { PostcardRenderer } from '../../features/postcards/components/PostcardRenderer';
import { useAction } from '../../features/postcards/useAction';
import { useCardWidth } from '../../features/postcards/useCardWidth';
import { ImageStep } from './ImageStep';
import { STEP_NAMES, StepLayout } from './StepLayout';
import { TemplateChoices } from './TemplateChoices';
import { useStepBack } from './useStepBack';

export function Editor({ draft, details, point }) {
  const { t } = useTranslation();
  const { adapters, postcards } = useServices();
  const rendererRef = useRef(null);
  const cardWidth = useCardWidth();
  const { run, runningName, failedName } = useAction();
  const discardPrompt = useStepBack(draft, { isLocked: runningName === 'save' });
  const stepName = STEP_NAMES[draft.stepIndex];

  function handleNext() {
    return run('image', async () => {
      if (!draft.imageUri) await postcards.cropDraftSource();
      postcards.updateDraft({ stepIndex: draft.stepIndex + 1 });
    });
  }

  function handleSave() {
    return run('save', async () => {
      await postcards.saveDraft(await rendererRef.current.render(draft));
      router.replace(`/postcard/${draft.id}?saved=yes`);
    });
  }

  function handleShare() {
    return run('share', async () => adapters.shareImage(await rendererRef.current.render(draft)));
  }

  const actions =
    stepName === 'preview'
      ? [
          {
            variant: 'outline',
            icon: 'share-variant-outline',
            label: t('postcards.share'),
            isBusy: runningName === 'share',
            onPress: handleShare,
          },
          { icon: 'check', label: t('postcards.save'), isBusy: runningName === 'save', onPress: handleSave },
        ]
      : [
          {
            trailingIcon: 'arrow-right',
            label: t(`postcard_editor.next_after_${stepName}`),
            disabled: !draft.source,
            isBusy: runningName !== null,
            onPress: handleNext,
          },
        ];

  return (
    <Screen>
      <PostcardRenderer ref={rendererRef} />
      <StepLayout
        stepIndex={draft.stepIndex}
        errorMessage={failedName && t(`postcards.${failedName}_failed`)}
        actions={actions}
        hasTextField={stepName === 'caption'}
      >
        {stepName === 'image' ? (
          <ImageStep draft={draft} details={details} point={point} width={cardWidth} run={run} />
        ) : (
          <PostcardPreview card={draft} width={cardWidth} />
        )}
        {stepName === 'template' && (
          <TemplateChoices draft={draft} onChange={(templateId) => postcards.updateDraft({ templateId })} />
        )}
        {stepName === 'caption' && (
          <CaptionField caption={draft.caption} onChange={(caption) => postcards.updateDraft({ caption })} />
        )}
        {stepName === 'preview' && <Notice icon="cellphone-lock" message={t('postcard_editor.preview_note')} />}
      </StepLayout>
      {discardPrompt && <DiscardSheet {...discardPrompt} />}
    </Screen>
  );
}
