import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { ListItem } from '../../components/ListItem';
import { useFeedback } from '../../hooks/useFeedback';
import { useStores } from '../../hooks/useStores';
import { deleteAllData } from '../../stores/deleteAllData';

export function DeleteAllDataRow(): ReactElement {
  const { t } = useTranslation();
  const stores = useStores();
  const { showSuccess, showError, showWriteError } = useFeedback();
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmDeletion(): Promise<void> {
    setIsConfirming(false);
    const outcome = await deleteAllData(stores);
    if (outcome === 'deleted') showSuccess(t('settings.deleteAll.deleted'));
    else if (outcome === 'incomplete') showError(t('settings.deleteAll.incomplete'));
    else showWriteError(outcome);
  }

  return (
    <>
      <ListItem
        icon={Trash}
        tone="error"
        title={t('settings.deleteAll.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationSheet
          title={t('settings.deleteAll.title')}
          message={t('settings.deleteAll.message')}
          confirmLabel={t('settings.deleteAll.confirm')}
          onConfirm={confirmDeletion}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
