import type { ReactNode } from 'react';
import type { ExpenseCategory } from '@niyam/core/expenses/schema';

import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';

import { OTHER_CATEGORY } from '@niyam/core/expenses/seededCategories';

import { AddButton } from '../../ui/AddButton';
import { DeletableRow } from '../../ui/DeletableRow';
import { Divider } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { VirtualList } from '../../ui/VirtualList';
import { getCategoryRowProps } from './categoryIcons';
import { useDeleteCategory } from './deleteHooks';
import { sortedCategoriesAtom } from './expenseAtoms';

function CategoryRow({ category }: { category: ExpenseCategory }): ReactNode {
  const navigation = useNavigation();
  const deleteCategory = useDeleteCategory();
  if (category.id === OTHER_CATEGORY.id) {
    return <ListRow {...getCategoryRowProps(category)} subtitle="Also holds expenses of deleted categories" />;
  }
  return (
    <DeletableRow
      {...getCategoryRowProps(category)}
      itemId={category.id}
      hasChevron
      onPress={() => navigation.navigate('CategoryForm', { categoryId: category.id })}
      onDelete={() => deleteCategory(category)}
    />
  );
}

export function CategoriesScreen(): ReactNode {
  const navigation = useNavigation();
  const categories = useAtomValue(sortedCategoriesAtom);
  return (
    <Screen title="Categories">
      <VirtualList
        data={categories.map((category) => ({ key: category.id, type: 'category', category }))}
        ItemSeparatorComponent={Divider}
        renderItem={({ item }) => <CategoryRow category={item.category} />}
      />
      <AddButton label="Add category" onPress={() => navigation.navigate('CategoryForm', {})} />
    </Screen>
  );
}
