import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Calculator from 'lucide-react-native/icons/calculator';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DividedCard } from './DividedCard';
import { Explanation } from './Explanation';

const TOPICS = [
  { name: 'estimate', icon: Calculator },
  { name: 'confirm', icon: BadgeCheck },
  { name: 'independent', icon: Unlink },
] as const;

export function DisclaimerCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <DividedCard>
      {TOPICS.map(({ name, icon }) => (
        <Explanation
          key={name}
          icon={icon}
          title={t(`onboarding.disclaimer.${name}Title`)}
          message={t(`onboarding.disclaimer.${name}Message`)}
        />
      ))}
    </DividedCard>
  );
}
