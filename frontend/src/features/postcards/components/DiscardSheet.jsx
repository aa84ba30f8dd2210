import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from '../../../components/ConfirmationSheet';

export function DiscardSheet({ onConfirm, onCancel }) {
  const { t } = useTranslation();
  return (
    <ConfirmationSheet
      isDestructive
      title={t('postcard_editor.discard_title')}
      message={t('postcard_editor.discard_message')}
      confirmLabel={t('postcard_editor.discard')}
      cancelLabel={t('postcard_editor.keep_editing')}
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
}
