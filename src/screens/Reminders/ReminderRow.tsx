import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { ReminderListItem } from '../../components/ReminderListItem';
import type { Reminder } from '../../domain/reminder';
import { useTheme } from '../../hooks/useTheme';

interface ReminderRowProps {
  reminder: Reminder;
  hasShortValidity: boolean;
}

/** The spacing is padding because a FlatList leaves a container's gap out of its row offsets. */
export const ReminderRow = memo(function ReminderRow({
  reminder,
  hasShortValidity,
}: ReminderRowProps): ReactElement {
  const { tw } = useTheme();
  const navigation = useNavigation();
  return (
    <View style={tw`pb-3`}>
      <ReminderListItem
        reminder={reminder}
        hasShortValidity={hasShortValidity}
        onPress={() => navigation.navigate('ReminderEditor', { reminderId: reminder.id })}
      />
    </View>
  );
});
