import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteCalculationSheet } from '../../components/DeleteCalculationSheet';
import { IconButton } from '../../components/IconButton';
import type { Calculation } from '../../domain/calculation';

export function DeleteButton({ calculation }: { calculation: Calculation }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton
        icon={Trash}
        color="error"
        label={t('results.delete')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <DeleteCalculationSheet
          calculation={calculation}
          onClose={() => setIsConfirming(false)}
          onDeleted={navigation.goBack}
        />
      )}
    </>
  );
}
