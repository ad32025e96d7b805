import type { ReactElement, ReactNode } from 'react';

import { IncrementalMount } from './IncrementalMount';
import { ScreenFrame } from './ScreenFrame';

interface FormScreenProps {
  header: ReactNode;
  /** The component that creates the form and renders a FormBody. */
  children: ReactElement;
}

/** The header appears first, so the screen starts to slide in while its form mounts. */
export function FormScreen({ header, children }: FormScreenProps): ReactElement {
  return (
    <ScreenFrame>
      {header}
      <IncrementalMount initialCount={0} batchSize={1}>
        {children}
      </IncrementalMount>
    </ScreenFrame>
  );
}
