import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isBackAction } from '../../common/navigation';
import { useServices } from '../../common/ServicesContext';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { CaptionField } from '../../features/postcards/components/CaptionField';
import { DiscardSheet } from '../../features/postcards/components/DiscardSheet';
import { FormLayout } from '../../features/postcards/components/FormLayout';
import { PostcardPreview } from '../../features/postcards/components/PostcardPreview';
import { PostcardRenderer } from '../../features/postcards/components/PostcardRenderer';
import { useAction } from '../../features/postcards/useAction';
import { useCardWidth } from '../../features/postcards/useCardWidth';

export function CaptionEditor({ postcard, onClose }) {
  const { t } = useTranslation();
  const { postcards } = useServices();
  const navigation = useNavigation();
  const rendererRef = useRef(null);
  const width = useCardWidth();
  const { run, runningName, failedName } = useAction();
  const [caption, setCaption] = useState(postcard.caption);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const card = { ...postcard, caption };

  function handleBack() {
    if (caption === postcard.caption) onClose();
    else setIsConfirmingDiscard(true);
  }

  function handleSave() {
    return run('save', async () => {
      await postcards.changeCaption(postcard.id, caption, await rendererRef.current.render(card));
      onClose();
    });
  }

  usePreventRemove(true, ({ data: { action } }) => (isBackAction(action) ? handleBack() : navigation.dispatch(action)));

  return (
    <Screen>
      <PostcardRenderer ref={rendererRef} />
      <FormLayout
        hasTextField
        header={<ScreenHeader title={t('postcards.edit_caption')} onBack={handleBack} />}
        errorMessage={failedName && t('postcards.save_failed')}
        actions={[{ icon: 'check', label: t('postcards.save'), isBusy: runningName !== null, onPress: handleSave }]}
      >
        <PostcardPreview card={card} width={width} />
        <CaptionField caption={caption} onChange={setCaption} />
      </FormLayout>
      {isConfirmingDiscard && <DiscardSheet onConfirm={onClose} onCancel={() => setIsConfirmingDiscard(false)} />}
    </Screen>
  );
}
