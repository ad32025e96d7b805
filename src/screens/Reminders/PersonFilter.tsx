import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/Chip';
import { ChipGroup } from '../../components/ChipGroup';
import { useTheme } from '../../hooks/useTheme';
import { USER_PERSON } from './usePersonFilter';

/** About two rows of chips, so that the reminders stay on the first screen. */
const INITIAL_PERSON_COUNT = 6;
/** Revealing hundreds of chips at once would block the screen. */
const REVEALED_PERSON_COUNT = 24;

interface PersonFilterProps {
  people: string[];
  selectedPerson: string | null;
  onSelect: (person: string | null) => void;
}

export function PersonFilter({
  people,
  selectedPerson,
  onSelect,
}: PersonFilterProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const [maxCount, setMaxCount] = useState(INITIAL_PERSON_COUNT);
  const visiblePeople = people.filter(
    (person, index) => index < maxCount || person === selectedPerson,
  );
  const hiddenCount = people.length - visiblePeople.length;
  return (
    <ChipGroup role="radiogroup" aria-label={t('reminders.list.personFilter')} style={tw`pb-3`}>
      <Chip
        role="radio"
        label={t('reminders.list.everyone')}
        isSelected={selectedPerson === null}
        onPress={() => onSelect(null)}
      />
      {visiblePeople.map((person) => (
        <Chip
          key={person}
          role="radio"
          label={person === USER_PERSON ? t('reminders.list.me') : person}
          isSelected={person === selectedPerson}
          onPress={() => onSelect(person)}
        />
      ))}
      {hiddenCount > 0 && (
        <Chip
          icon={Ellipsis}
          label={t('reminders.list.morePeople', { hiddenCount })}
          onPress={() => setMaxCount(maxCount + REVEALED_PERSON_COUNT)}
        />
      )}
    </ChipGroup>
  );
}
