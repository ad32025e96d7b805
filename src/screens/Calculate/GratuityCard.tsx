import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { SummaryCard } from '../../components/SummaryCard';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { CALCULATION_APPEARANCES } from '../../constants/calculationAppearances';
import { getGratuityStatus } from '../../domain/gratuityStatus';
import { useRememberedInputs, useSettings, useToday } from '../../hooks/storeSelectors';
import { useIsStacked } from '../../hooks/useIsStacked';
import { useLanguage } from '../../hooks/useLanguage';
import { useTheme } from '../../hooks/useTheme';
import { AmountVisibilityButton } from './AmountVisibilityButton';
import { describeGratuityStatus, type GratuityDescription } from './describeGratuityStatus';
import { GratuityEstimate } from './GratuityEstimate';
import { GratuityInvitation } from './GratuityInvitation';

/** Starts with the visible text in order, which is what voice control listens for. */
function createAccessibilityLabel(
  title: string,
  { caption, figure, badges, basis }: GratuityDescription,
  isAmountHidden: boolean,
): string {
  const details = [...badges, basis];
  const parts = isAmountHidden
    ? [...details, figure.accessibilityLabel]
    : [figure.accessibilityLabel, ...details];
  return [title, caption, ...parts].join('. ');
}

export function GratuityCard({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const language = useLanguage();
  const isStacked = useIsStacked();
  const isAmountHidden = useSettings((state) => state.settings.isHomeAmountHidden);
  // Deferred, so that Calculate does not wait for this hidden card.
  const rememberedInputs = useDeferredValue(useRememberedInputs());
  const status = getGratuityStatus(rememberedInputs, useToday());
  const description = status && describeGratuityStatus(status, { t, language, isAmountHidden });
  const title = t('calculationTypes.gratuity');

  return (
    <View>
      <Touchable
        aria-label={
          description ? createAccessibilityLabel(title, description, isAmountHidden) : undefined
        }
        onPress={() => onPress()}
      >
        <SummaryCard>
          <View style={tw`flex-row items-center gap-2.5`}>
            {!isStacked && <Icon icon={CALCULATION_APPEARANCES.gratuity.icon} color="onSummary" />}
            <Text variant="heading" color="onSummary" style={tw`flex-1 pe-8`}>
              {title}
            </Text>
            {!isStacked && <Icon icon={ChevronRight} size={20} color="onSummary" isDirectional />}
          </View>
          {description ? <GratuityEstimate {...description} /> : <GratuityInvitation />}
        </SummaryCard>
      </Touchable>
      {/* A sibling drawn over the card: screen readers cannot reach a button inside a button. */}
      {description && (
        <View style={tw.style('absolute top-[9px]', isStacked ? 'end-2' : 'end-8 me-3')}>
          <AmountVisibilityButton isHidden={isAmountHidden} />
        </View>
      )}
    </View>
  );
}
