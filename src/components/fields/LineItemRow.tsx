import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { LineItemListName, LineItemLists } from '../../domain/lineItemSchema';
import { useIsStacked } from '../../hooks/useIsStacked';
import { useTheme } from '../../hooks/useTheme';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { AmountField } from './AmountField';
import { TextField } from './TextField';

interface LineItemRowProps {
  listName: LineItemListName;
  index: number;
  isLast: boolean;
  onRemove: (index: number) => void;
}

export const LineItemRow = memo(function LineItemRow({
  listName,
  index,
  isLast,
  onRemove,
}: LineItemRowProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const isStacked = useIsStacked();
  const form = useFormContext<LineItemLists>();
  const number = index + 1;
  const removeProps = {
    icon: Trash,
    label: t(`forms.lineItems.${listName}.remove`, { number }),
    onPress: () => onRemove(index),
  };
  return (
    <View style={tw.style('gap-2', !isStacked && 'flex-row items-start')}>
      <View style={!isStacked && tw`flex-1`}>
        <TextField
          form={form}
          name={`${listName}.${index}.name`}
          label={t(`forms.lineItems.${listName}.name`, { number })}
          placeholder={t(`forms.lineItems.${listName}.placeholder`)}
        />
      </View>
      <View style={!isStacked && tw`min-w-38 flex-1`}>
        <AmountField
          // iOS builds the number pad's toolbar once, so a new label needs a new input.
          key={isLast ? 'done' : 'next'}
          form={form}
          name={`${listName}.${index}.amount`}
          label={t('forms.lineItems.amount')}
          accessibilityLabel={t(`forms.lineItems.${listName}.amount`, { number })}
          isLast={isLast}
        />
      </View>
      {isStacked ? (
        <Button variant="plain" {...removeProps} />
      ) : (
        <View style={tw`-me-3 -ms-2 mt-7.5`}>
          <IconButton color="textMuted" {...removeProps} />
        </View>
      )}
    </View>
  );
});
