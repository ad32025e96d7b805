import type { ReactNode } from 'react';

/** Options are addressed by index, since the platforms report an item's value in different types. */
export interface PlatformPickerProps {
  title: string;
  accessibilityLabel: string;
  optionLabels: string[];
  selectedIndex: number;
  onSelect: (index: number) => void;
  /** The closed field, which opens the picker when pressed. */
  children: ReactNode;
}
