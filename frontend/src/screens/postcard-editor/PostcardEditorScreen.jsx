import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { goBack } from '../../common/navigation';
import { useServices } from '../../common/ServicesContext';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { MessageScreen } from '../../components/MessageScreen';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SiteContentGate } from '../../features/points/components/SiteContentGate';
import { PostcardPreview } from '../../features/postcards/components/PostcardPreview';
import { useAction } from '../../features/postcards/useAction';
import { useCardWidth } from '../../features/postcards/useCardWidth';
import { usePostcards } from '../../features/postcards/usePostcards';
import { useLocalize } from '../../features/preferences/usePreference';
import { Editor } from './Editor';

export function PostcardEditorScreen() {
  const { t } = useTranslation();
  const { slug, code } = useLocalSearchParams();
  return (
    <SiteContentGate slug={slug}>
      {({ site, details }) => {
        const point = details.pointsByCode.get(Number(code));
        if (point) return <DraftGate site={site} details={details} point={point} />;
        return (
          <MessageScreen
            icon="dialpad"
            title={t('keypad.no_match')}
            action={{ label: t('common.back'), onPress: goBack }}
          />
        );
      }}
    </SiteContentGate>
  );
}

/** Starts the point's draft, or resumes it. An unfinished draft of another point is replaced only after a question. */
function DraftGate({ site, details, point }) {
  const { t } = useTranslation();
  const { postcards } = useServices();
  const localize = useLocalize();
  const draft = usePostcards((state) => state.draft);
  const cardWidth = useCardWidth();
  const { run, failedName } = useAction();
  const isOwnDraft = draft?.siteId === site.id && draft.pointId === point.id;
  const startDraft = () => run('start', () => postcards.startDraft(point, localize(site.names)));

  const startUnlessUnfinished = useEffectEvent(() => !draft?.hasChanges && startDraft());
  useEffect(() => {
    startUnlessUnfinished();
  }, []);

  if (isOwnDraft) return <Editor key={draft.id} draft={draft} details={details} point={point} />;
  if (failedName)
    return (
      <MessageScreen
        icon="alert-circle-outline"
        title={t('postcard_editor.start_failed')}
        action={{ label: t('common.retry'), onPress: startDraft }}
      />
    );

  return (
    <Screen>
      <ScreenHeader />
      {draft?.imageUri && <PostcardPreview card={draft} width={cardWidth} />}
      {draft?.hasChanges && (
        <ConfirmationSheet
          isDestructive
          title={t('postcard_editor.replace_title')}
          message={t('postcards.unfinished', { siteName: draft.siteName })}
          confirmLabel={t('postcard_editor.start_new')}
          cancelLabel={t('postcards.continue')}
          onConfirm={startDraft}
          onClose={goBack}
          onCancel={() => router.setParams({ slug: draft.siteId, code: draft.pointCode })}
        />
      )}
    </Screen>
  );
}
