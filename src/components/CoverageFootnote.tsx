import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Footnote } from './Footnote';

export function CoverageFootnote({ title }: { title?: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Footnote icon={Users} title={title ?? t('coverage.title')} message={t('coverage.message')} />
  );
}
