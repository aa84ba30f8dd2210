import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../common/ServicesContext';
import { useFormatters } from '../../../common/useFormatters';
import { ConfirmationSheet } from '../../../components/ConfirmationSheet';
import { IconButton } from '../../../components/IconButton';
import { isTransferPending } from '../downloadRecord';

/** Cancels a transfer, or deletes an installed site after a confirmation. onDelete receives the slug. */
export function RemoveDownloadButton({ record, name, variant, onDelete }) {
  const { t } = useTranslation();
  const { downloads } = useServices();
  const { formatBytes } = useFormatters();
  const [isConfirming, setIsConfirming] = useState(false);
  const slug = record.siteId;

  function handleConfirm() {
    setIsConfirming(false);
    onDelete(slug);
  }

  if (isTransferPending(record) || record.state === 'failed') {
    const handleCancel = () => downloads.cancel(slug);
    return <IconButton icon="close" variant={variant} label={t('download.cancel', { name })} onPress={handleCancel} />;
  }

  return (
    <>
      <IconButton
        icon="trash-can-outline"
        variant={variant}
        label={t('download.delete', { name })}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationSheet
          isDestructive
          title={t('download.delete_title', { name })}
          message={t('download.delete_message', { size: formatBytes(record.installedBytes) })}
          confirmLabel={t('common.delete')}
          onConfirm={handleConfirm}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
