import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Footer } from '../../components/Footer';
import { Footnote } from '../../components/Footnote';
import { Header } from '../../components/Header';
import { RadioCard } from '../../components/RadioCard';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { isolateLeftToRight } from '../../domain/bidi';
import type { ExpiryDates } from '../../domain/expiryDates';
import { formatLongDate, formatNumericDate, formatShortDate } from '../../domain/formatDate';
import { useToday } from '../../hooks/storeSelectors';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsStacked } from '../../hooks/useIsStacked';
import { useLanguage } from '../../hooks/useLanguage';
import { useTheme } from '../../hooks/useTheme';
import { CardIllustration } from './CardIllustration';

interface DateConfirmationProps {
  dates: ExpiryDates;
  onConfirm: (date: string) => void;
  onScanAgain: () => void;
}

export function DateConfirmation({
  dates: { expiryDate, candidateDates },
  onConfirm,
  onScanAgain,
}: DateConfirmationProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const language = useLanguage();
  const today = useToday();
  const isStacked = useIsStacked();
  const [selectedDate, setSelectedDate] = useState(expiryDate);
  const prompt = expiryDate === null ? 'choose' : 'confirm';
  useAnnouncement(t(`scanner.${prompt}Title`));

  function describeDate(date: string): string {
    const numericDate = isolateLeftToRight(formatNumericDate(date));
    return date < today ? `${numericDate} · ${t('scanner.pastDate')}` : numericDate;
  }

  return (
    <Screen
      header={<Header title={t('scanner.title')} dismissal="close" />}
      footer={
        <Footer>
          <Button
            label={t('scanner.useDate')}
            isDisabled={selectedDate === null}
            onPress={() => selectedDate && onConfirm(selectedDate)}
          />
          <Button label={t('scanner.scanAgain')} variant="secondary" onPress={onScanAgain} />
        </Footer>
      }
    >
      {!isStacked && <CardIllustration expiryDate={selectedDate} />}
      <View style={tw`mt-2`}>
        <Text role="heading" variant="heading">
          {t(`scanner.${prompt}Title`)}
        </Text>
        <Text variant="label" weight="regular" color="textMuted">
          {t(`scanner.${prompt}Message`)}
        </Text>
      </View>
      <View role="radiogroup" aria-label={t('scanner.datesFound')} style={tw`gap-2`}>
        {candidateDates.map((date) => (
          <RadioCard
            key={date}
            // With large text, "20 September" is wider than the card.
            title={(isStacked ? formatShortDate : formatLongDate)(date, language)}
            description={describeDate(date)}
            badge={date === expiryDate && <Badge label={t('scanner.likelyExpiry')} />}
            isSelected={date === selectedDate}
            onPress={() => setSelectedDate(date)}
          />
        ))}
      </View>
      <Footnote icon={ShieldCheck} message={t('scanner.privacyNote')} />
    </Screen>
  );
}
