import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { Figure } from '../../components/Figure';
import { SummaryCard } from '../../components/SummaryCard';
import { Text } from '../../components/Text';
import type { ResultSummary } from '../../domain/resultSummary';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTheme } from '../../hooks/useTheme';
import { GratuityBandBar } from './GratuityBandBar';

export const FigureCard = memo(function FigureCard({
  summary,
}: {
  summary: ResultSummary;
}): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { caption, text, isNegative, ...figureProps } = summary.figure;
  const figureAnnouncement = t('results.announcement', { caption, figure: text });
  useAnnouncement([figureAnnouncement, ...summary.notices.map(({ title }) => title)].join('. '));

  if (isNegative) {
    return (
      <Card style={tw`gap-1 rounded-summary p-5`}>
        <Text variant="caption" color="textMuted">
          {caption}
        </Text>
        <Figure {...figureProps} color="error" unitColor="error" />
      </Card>
    );
  }
  return (
    <SummaryCard>
      <Text variant="caption" color="onSummaryMuted">
        {caption}
      </Text>
      <Figure {...figureProps} />
      {summary.bands && <GratuityBandBar bands={summary.bands} />}
    </SummaryCard>
  );
});
