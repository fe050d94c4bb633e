import type { ReactNode } from 'react';
import type { TradeFormSectionProps } from './tradeForm';

import { zodResolver } from '@hookform/resolvers/zod';
import { useAtomValue } from 'jotai';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import { toggleItem } from '@niyam/core/collections/arrays';
import { tagField } from '@niyam/core/trades/form/tradeFields';

import { recentTagsAtom } from '../../state/positions';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { Dialog } from '../../ui/dialog/Dialog';
import { TextField } from '../../ui/form/TextField';
import { ChipField } from './ChipField';

const OFFERED_TAG_COUNT = 12;
/** Offered after the user's own tags, while the row has room. */
const COMMON_TAGS = ['Breakout', 'Reversal', 'Scalp'];
const tagFormSchema = z.object({ tag: tagField });

function NewTagForm({ onAdd }: { onAdd: (tag: string) => void }): ReactNode {
  const { control, handleSubmit } = useForm({ resolver: zodResolver(tagFormSchema), defaultValues: { tag: '' } });
  const submitTag = (): void => void handleSubmit(({ tag }) => onAdd(tag))();
  return (
    <>
      <TextField
        control={control}
        name="tag"
        label="Tag"
        placeholder="A setup or a mood"
        autoFocus
        onSubmit={submitTag}
      />
      <Button label="Add tag" onPress={submitTag} />
    </>
  );
}

export function TagsField({ form: { control } }: TradeFormSectionProps): ReactNode {
  const recentTags = useAtomValue(recentTagsAtom);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { field, fieldState } = useController({ control, name: 'tags' });
  const [initialTags] = useState(field.value);
  const offeredTags = [...new Set([...initialTags, ...[...recentTags, ...COMMON_TAGS].slice(0, OFFERED_TAG_COUNT)])];
  const newTags = field.value.filter((tag) => !offeredTags.includes(tag));

  function addTag(text: string): void {
    // An existing spelling wins, so that "breakout" and "Breakout" stay one tag in the statistics.
    const tag =
      [...field.value, ...recentTags, ...COMMON_TAGS].find((known) => known.toLowerCase() === text.toLowerCase()) ??
      text;
    setIsDialogOpen(false);
    field.onChange([...new Set([...field.value, tag])]);
  }

  return (
    <ChipField
      label="Tags"
      error={fieldState.error?.message}
      trailing={
        <>
          <Chip label="New tag" icon={Plus} isIconOnly onPress={() => setIsDialogOpen(true)} />
          <Dialog title="New tag" isOpen={isDialogOpen} onClose={() => setIsDialogOpen(false)}>
            <NewTagForm onAdd={addTag} />
          </Dialog>
        </>
      }
    >
      {[...newTags, ...offeredTags].map((tag) => (
        <Chip
          key={tag}
          label={tag}
          isSelected={field.value.includes(tag)}
          onPress={() => field.onChange(toggleItem(field.value, tag))}
        />
      ))}
    </ChipField>
  );
}
