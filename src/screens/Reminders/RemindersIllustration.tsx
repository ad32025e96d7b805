import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IllustrationBadge } from '../../components/IllustrationBadge';
import { SummaryGradient } from '../../components/SummaryGradient';
import { useDirection } from '../../hooks/useDirection';
import { useTheme } from '../../hooks/useTheme';

/** An identity card in front of a second card, with a bell on its corner. */
export function RemindersIllustration(): ReactElement {
  const { tw } = useTheme();
  const rotationSign = useDirection() === 'rtl' ? -1 : 1;
  return (
    <View style={tw`h-37 w-56`}>
      <View
        style={[
          tw`absolute start-1.5 top-3.5 h-28 w-45 rounded-button bg-primaryContainer`,
          { transform: [{ rotate: `${-9 * rotationSign}deg` }] },
        ]}
      />
      <View
        style={[
          tw`absolute end-3.5 top-6 h-28 w-45 justify-between overflow-hidden rounded-button px-4 py-4.5`,
          { transform: [{ rotate: `${4 * rotationSign}deg` }] },
        ]}
      >
        <SummaryGradient />
        <View style={tw`flex-row items-center gap-3`}>
          <View style={tw`h-11 w-9 rounded-xl bg-white/20`} />
          <View style={tw`flex-1 gap-2.5`}>
            <View style={tw`h-1.5 rounded-full bg-white/50`} />
            <View style={tw`h-1.5 w-3/5 rounded-full bg-white/25`} />
          </View>
        </View>
        <View style={tw`h-2 w-16 rounded-full bg-summaryAccent`} />
      </View>
      <IllustrationBadge icon={Bell} />
    </View>
  );
}
