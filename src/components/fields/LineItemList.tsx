import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_LINE_ITEM_COUNT } from '../../constants/limits';
import type { LineItemListName, LineItemLists } from '../../domain/lineItemSchema';
import { Button } from '../Button';
import { IncrementalMount } from '../IncrementalMount';
import { Notice } from '../Notice';
import { LineItemRow } from './LineItemRow';

const ROW_BATCH_SIZE = 4;

export function LineItemList({ name }: { name: LineItemListName }): ReactElement {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray<LineItemLists>({ name });
  return (
    <>
      <IncrementalMount initialCount={ROW_BATCH_SIZE} batchSize={ROW_BATCH_SIZE}>
        {fields.map(({ id }, index) => (
          <LineItemRow
            key={id}
            listName={name}
            index={index}
            isLast={index === fields.length - 1}
            onRemove={remove}
          />
        ))}
      </IncrementalMount>
      {fields.length < MAX_LINE_ITEM_COUNT ? (
        <Button
          variant="secondary"
          icon={Plus}
          label={t(`forms.lineItems.${name}.add`)}
          onPress={() => append({ name: '', amount: '' })}
        />
      ) : (
        <Notice
          tone="primary"
          message={t('forms.lineItems.limitReached', { max: MAX_LINE_ITEM_COUNT })}
        />
      )}
    </>
  );
}
