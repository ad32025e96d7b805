import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import Wallet from 'lucide-react-native/icons/wallet';

export const CALCULATION_APPEARANCES = {
  gratuity: { icon: HandCoins, tone: 'primary' },
  net: { icon: Wallet, tone: 'salary' },
  leave: { icon: TreePalm, tone: 'leave' },
  settlement: { icon: ClipboardCheck, tone: 'primary' },
} as const;
