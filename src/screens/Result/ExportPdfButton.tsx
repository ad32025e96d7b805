import Share from 'lucide-react-native/icons/share';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '../../components/Button';
import type { Calculation } from '../../domain/calculation';
import { getPdfFileName } from '../../domain/pdf/pdfFileName';
import { buildResultHtml } from '../../domain/pdf/resultHtml';
import { useEntitlement } from '../../hooks/storeSelectors';
import { useFeedback } from '../../hooks/useFeedback';
import { useLanguage } from '../../hooks/useLanguage';
import { useOpenPaywall } from '../../hooks/useOpenPaywall';
import { useServices } from '../../hooks/useServices';

interface ExportPdfButtonProps extends Pick<ButtonProps, 'style'> {
  calculation: Calculation;
}

export function ExportPdfButton({ calculation, style }: ExportPdfButtonProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { files } = useServices();
  const { showError } = useFeedback();
  const openPaywall = useOpenPaywall();
  const checkPremium = useEntitlement((state) => state.checkPremium);
  const [isExporting, setIsExporting] = useState(false);
  // A second tap can arrive before the render that disables the button.
  const isExportingRef = useRef(false);

  async function exportPdf(): Promise<void> {
    if (isExportingRef.current) return;
    isExportingRef.current = true;
    setIsExporting(true);
    try {
      await files.sharePdf(
        buildResultHtml(calculation, t, language),
        getPdfFileName(calculation, t),
      );
    } catch {
      showError(t('results.exportFailed'));
    } finally {
      isExportingRef.current = false;
      setIsExporting(false);
    }
  }

  function requestExport(): void {
    if (checkPremium()) void exportPdf();
    else openPaywall('pdf', exportPdf);
  }

  return (
    <Button
      label={t('results.exportPdf')}
      icon={Share}
      variant="secondary"
      isBusy={isExporting}
      onPress={requestExport}
      style={style}
    />
  );
}
