import { filterDishes } from '@apronlog/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DishRow } from '@/components/allergens/DishRow';
import { useDishes } from '@/components/allergens/useDishes';
import { EmptyListPlaceholder } from '@/components/common/EmptyListPlaceholder';
import { Notice } from '@/components/common/Notice';
import { SearchField } from '@/components/inputs/SearchField';
import { ItemList } from '@/components/layout/ItemList';
import { Screen } from '@/components/layout/Screen';
import { SyncRefreshControl } from '@/components/layout/SyncRefreshControl';
import { useMatrixSheet } from '@/components/reports/useMatrixSheet';
import { useCanConfigure } from '@/hooks/store/useStaff';
import { NoDishesPlaceholder, useAddDishAction } from '@/screens/allergens/NoDishesPlaceholder';

export function DishesScreen({ navigation }) {
  const { t } = useTranslation();
  const dishes = useDishes();
  const canConfigure = useCanConfigure();
  const addAction = useAddDishAction();
  const { printAction, matrixSheet } = useMatrixSheet();
  const [query, setQuery] = useState('');

  if (dishes.length === 0) {
    return (
      <Screen title={t('more.items.dishes')}>
        <NoDishesPlaceholder />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('more.items.dishes')}
      headerActions={[printAction]}
      addAction={addAction}
      isScrollable={false}
    >
      <ItemList
        items={filterDishes(dishes, { query })}
        renderItem={(dish) => (
          <DishRow
            dish={dish}
            onPress={canConfigure && (() => navigation.navigate('DishForm', { dishId: dish.id }))}
          />
        )}
        header={
          <>
            <SearchField label={t('allergens.search')} value={query} onChange={setQuery} />
            {query === '' && (
              <Notice
                icon="peanut-off"
                title={t('allergens.freeFrom.title')}
                message={t('allergens.freeFrom.linkSubtitle')}
                onPress={() => navigation.navigate('FreeFrom')}
              />
            )}
          </>
        }
        placeholder={
          <EmptyListPlaceholder
            icon="magnify"
            title={t('allergens.noMatch.title')}
            message={t('allergens.noMatch.message')}
          />
        }
        refreshControl={<SyncRefreshControl />}
      />
      {matrixSheet}
    </Screen>
  );
}
