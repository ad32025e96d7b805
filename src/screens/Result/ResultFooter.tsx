import type { ReactElement } from 'react';

import { Footer } from '../../components/Footer';
import type { Calculation } from '../../domain/calculation';
import { useIsStacked } from '../../hooks/useIsStacked';
import { useTheme } from '../../hooks/useTheme';
import { CalculateAgainButton } from './CalculateAgainButton';
import { ExportPdfButton } from './ExportPdfButton';
import { SaveButton } from './SaveButton';

interface ResultFooterProps {
  calculation: Calculation;
  isSaved: boolean;
  isReadOnly: boolean;
}

export function ResultFooter({
  calculation,
  isSaved,
  isReadOnly,
}: ResultFooterProps): ReactElement {
  const { tw } = useTheme();
  const isStacked = useIsStacked();
  const buttonStyle = !isStacked && tw`flex-1 px-3`;
  return (
    <Footer style={!isStacked && tw`flex-row gap-3`}>
      <ExportPdfButton calculation={calculation} style={buttonStyle} />
      {isReadOnly ? (
        <CalculateAgainButton calculation={calculation} style={buttonStyle} />
      ) : (
        <SaveButton calculation={calculation} isSaved={isSaved} style={buttonStyle} />
      )}
    </Footer>
  );
}
