import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { CategoryValues } from '@niyam/core/expenses/forms';

import { useAtomValue } from 'jotai';
import Trash from 'lucide-react-native/icons/trash';

import { saveCategory } from '@niyam/core/expenses/categories';
import { categoryFormSchema } from '@niyam/core/expenses/forms';

import { expenseCategoriesAtom } from '../../state/collections';
import { useRecordStore } from '../../state/store';
import { Button } from '../../ui/Button';
import { FormScreen } from '../../ui/form/FormScreen';
import { TextField } from '../../ui/form/TextField';
import { TileField } from '../../ui/form/TileField';
import { useSaveForm } from '../../ui/form/useSaveForm';
import { IconButton } from '../../ui/IconButton';
import { SectionHeader } from '../../ui/SectionHeader';
import { CATEGORY_ICONS } from './categoryIcons';
import { useDeleteCategory } from './deleteHooks';

export function CategoryFormScreen({ route }: StaticScreenProps<{ categoryId?: string }>): ReactNode {
  const { categoryId } = route.params;
  const store = useRecordStore();
  const category = useAtomValue(expenseCategoriesAtom).find(({ id }) => id === categoryId);
  const deleteCategory = useDeleteCategory();
  const { control, ...form } = useSaveForm({
    schema: categoryFormSchema,
    defaultValues: { name: category?.name ?? '', icon: category?.icon ?? 'shopping-bag' },
  });

  function saveValues(values: CategoryValues): Promise<void> {
    return store.runTransaction((transaction) => saveCategory(transaction, values, categoryId));
  }

  return (
    <FormScreen
      title={categoryId ? 'Edit category' : 'New category'}
      form={form}
      shouldClose={categoryId !== undefined && !category}
      actions={category && <IconButton icon={Trash} label="Delete category" onPress={() => deleteCategory(category)} />}
      footer={<Button label="Save category" isLoading={form.isSaving} onPress={() => form.submitForm(saveValues)} />}
    >
      <TextField
        control={control}
        name="name"
        label="Name"
        autoFocus={!categoryId}
        onSubmit={() => form.submitForm(saveValues)}
      />
      <SectionHeader title="Icon" isInList />
      <TileField control={control} name="icon" label="Icon" tiles={CATEGORY_ICONS} isIconOnly />
    </FormScreen>
  );
}
