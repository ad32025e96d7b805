import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Footer } from '../components/Footer';
import { IconTile } from '../components/IconTile';
import { Screen } from '../components/Screen';

interface FailureScreenProps {
  title: string;
  message: string;
  actionLabel: string;
  onAction: () => void;
}

/** Replaces the whole app when it cannot start or continue. */
export function FailureScreen({
  title,
  message,
  actionLabel,
  onAction,
}: FailureScreenProps): ReactElement {
  return (
    <Screen
      footer={
        <Footer>
          <Button label={actionLabel} onPress={onAction} />
        </Footer>
      }
    >
      <EmptyState
        illustration={<IconTile icon={TriangleAlert} tone="warning" size="large" />}
        title={title}
        message={message}
      />
    </Screen>
  );
}
