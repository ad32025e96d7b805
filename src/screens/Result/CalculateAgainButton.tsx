import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '../../components/Button';
import type { Calculation } from '../../domain/calculation';

interface CalculateAgainButtonProps extends Pick<ButtonProps, 'style'> {
  calculation: Calculation;
}

export function CalculateAgainButton({
  calculation,
  style,
}: CalculateAgainButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openForm(): void {
    const { type, inputs, label } = calculation;
    switch (type) {
      case 'gratuity':
        return navigation.navigate('GratuityForm', {
          inputs,
          label,
          comparedCalculation: calculation,
        });
      case 'net':
        return navigation.navigate('NetSalaryForm', { inputs, label });
      case 'leave':
        return navigation.navigate('LeaveForm', { inputs, label });
      case 'settlement':
        return navigation.navigate('SettlementForm', {
          inputs,
          label,
          comparedCalculation: calculation,
        });
    }
  }

  return <Button label={t('results.calculateAgain')} onPress={openForm} style={style} />;
}
