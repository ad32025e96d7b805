import { useNavigation } from '@react-navigation/native';

import { RULES_VERSION } from '../constants/labourLaw';
import type { Calculation, Estimate } from '../domain/calculation';
import { carryEmployerAmounts } from '../domain/employerAmounts';
import { getRememberedChanges, type RememberedInputs } from '../domain/rememberedInputs';
import { useFeedback } from './useFeedback';
import { useStores } from './useStores';

interface ResultRequest {
  estimate: Estimate;
  /** Empty when the user gave none. */
  label: string;
  inputsToRemember: RememberedInputs;
  /** The start date that the form opened with, when it came from another calculation. */
  reopenedStartDate?: string;
  /** An earlier result whose employer's amounts the new one takes over. */
  comparedCalculation?: Calculation;
}

/** Opens the Result screen with an unsaved calculation, and remembers the form's inputs. */
export function useShowResult(): (request: ResultRequest) => void {
  const navigation = useNavigation();
  const { services, rememberedInputs } = useStores();
  const { showWriteError } = useFeedback();

  return ({ estimate, label, inputsToRemember, reopenedStartDate, comparedCalculation }) => {
    navigation.navigate('Result', {
      calculation: {
        ...estimate,
        id: services.device.createId(),
        label,
        createdAt: services.clock.getCurrentTime().toISOString(),
        rulesVersion: RULES_VERSION,
        employerAmounts: comparedCalculation && carryEmployerAmounts(comparedCalculation, estimate),
      },
      isReadOnly: false,
    });
    const { rememberedInputs: remembered, rememberInputs } = rememberedInputs.getState();
    const changes = getRememberedChanges(remembered, inputsToRemember, reopenedStartDate);
    void rememberInputs(changes).then((outcome) => {
      if (outcome !== 'saved') showWriteError(outcome);
    });
  };
}
