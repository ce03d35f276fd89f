import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';

import { ActionBar } from '@/components/action-bar';
import { Button } from '@/components/button';
import { QueryContent } from '@/components/query-content';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { type Category, listCategories } from '@/database/categories';
import { useDatabaseQuery } from '@/features/data/use-database-query';
import { TRANSACTION_TYPES } from '@/lib/transactions/transaction-type';

import { SortableCategoryList } from './sortable-category-list';

const SECTION_TITLES = { expense: 'Expenses', income: 'Income' };

export function CategoriesScreen(): ReactNode {
  const query = useDatabaseQuery(['categories'], listCategories);
  return (
    <Screen>
      <ScreenHeader title="Categories" />
      <QueryContent
        query={query}
        errorTitle="Couldn't load your categories"
        skeletonHeights={[377, 125]}
      >
        {(categories) => (
          <>
            <CategorySections categories={categories} />
            <ActionBar>
              <Button
                icon={Plus}
                label="Add a category"
                onPress={() => router.navigate('/category/new')}
              />
            </ActionBar>
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

function CategorySections({ categories }: { categories: readonly Category[] }): ReactNode {
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  return (
    <Animated.ScrollView ref={scrollViewRef}>
      <View className="gap-3 px-gutter pb-2">
        {TRANSACTION_TYPES.map((type) => (
          <Section key={type} title={SECTION_TITLES[type]}>
            <SortableCategoryList
              categories={categories.filter((category) => category.type === type)}
              scrollViewRef={scrollViewRef}
            />
          </Section>
        ))}
        <Text variant="caption" color="content-muted" className="text-center">
          Drag to reorder. Favourites come first when you add an entry.
        </Text>
      </View>
    </Animated.ScrollView>
  );
}
