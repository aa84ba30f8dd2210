import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../common/ServicesContext';
import { useAnnouncement } from '../../common/useAnnouncement';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { SettingsRow } from './SettingsRow';

export function ClearHistoryRow() {
  const { t } = useTranslation();
  const { history, player, preferences, tours } = useServices();
  const [status, setStatus] = useState('idle');
  const hint = status === 'cleared' ? t('settings.history_cleared') : null;
  useAnnouncement(hint);
  // The confirmation shows until the visitor leaves the screen.
  useFocusEffect(useCallback(() => () => setStatus('idle'), []));

  function handleConfirm() {
    // A loaded track would save its position again.
    player.stop();
    history.clear();
    tours.clear();
    preferences.update({ lastSiteId: null });
    setStatus('cleared');
  }

  return (
    <>
      <SettingsRow
        isLast
        icon="history"
        label={t('settings.clear_history')}
        hint={hint}
        onPress={() => setStatus('confirming')}
      />
      {status === 'confirming' && (
        <ConfirmationSheet
          isDestructive
          title={t('settings.clear_history_title')}
          message={t('settings.clear_history_message')}
          confirmLabel={t('settings.clear')}
          onConfirm={handleConfirm}
          onCancel={() => setStatus('idle')}
        />
      )}
    </>
  );
}
