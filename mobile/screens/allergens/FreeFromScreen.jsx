import { filterDishes } from '@apronlog/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DishRow } from '@/components/allergens/DishRow';
import { useDishes } from '@/components/allergens/useDishes';
import { ActionButton } from '@/components/buttons/ActionButton';
import { AppText } from '@/components/common/AppText';
import { EmptyListPlaceholder } from '@/components/common/EmptyListPlaceholder';
import { Notice } from '@/components/common/Notice';
import { PickerField } from '@/components/inputs/PickerField';
import { ItemList } from '@/components/layout/ItemList';
import { Screen } from '@/components/layout/Screen';
import { SyncRefreshControl } from '@/components/layout/SyncRefreshControl';
import { BottomSheet } from '@/components/sheets/BottomSheet';
import { SheetContent } from '@/components/sheets/SheetContent';
import { useSyncState } from '@/hooks/store/useSync';
import { useFormatters } from '@/hooks/useFormatters';
import { joinParts } from '@/i18n/records';
import { AllergenField } from '@/screens/allergens/AllergenField';
import { NoDishesPlaceholder } from '@/screens/allergens/NoDishesPlaceholder';

/** The 14 choices fill a small phone, so they are in a sheet and the results keep the screen. */
function AllergenSheet({ value, onChange, matchCount, onClose }) {
  const { t } = useTranslation();
  const hasResults = value.length > 0 && matchCount > 0;
  const label = hasResults ? t('allergens.freeFrom.show', { count: matchCount }) : t('common.done');
  return (
    <BottomSheet onDismiss={onClose}>
      <SheetContent
        title={t('allergens.freeFrom.question')}
        footer={<ActionButton label={label} onPress={onClose} />}
      >
        <AllergenField value={value} onChange={onChange} />
      </SheetContent>
    </BottomSheet>
  );
}

function ResultSummary({ matchCount, dishCount }) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  const syncedAt = useSyncState((state) => state.syncedAt);
  return (
    <>
      <Notice tone="warning" icon="alert-outline">
        <AppText variant="caption" color="warning">
          {t('allergens.freeFrom.caution')}
        </AppText>
      </Notice>
      <AppText variant="caption" color="secondaryText">
        {joinParts(
          t('allergens.freeFrom.resultCount', { matchCount, count: dishCount }),
          t('sync.status.lastSync', { time: formatTimestamp(syncedAt) }),
        )}
      </AppText>
    </>
  );
}

export function FreeFromScreen() {
  const { t } = useTranslation();
  const dishes = useDishes();
  const [excludedAllergens, setExcludedAllergens] = useState([]);
  const [isSelecting, setIsSelecting] = useState(true);
  const hasSelection = excludedAllergens.length > 0;
  // An unfiltered list under this title could be mistaken for a list of safe dishes.
  const matchingDishes = hasSelection ? filterDishes(dishes, { excludedAllergens }) : [];

  if (dishes.length === 0) {
    return (
      <Screen title={t('allergens.freeFrom.title')}>
        <NoDishesPlaceholder />
      </Screen>
    );
  }

  const placeholderKey = `allergens.freeFrom.${hasSelection ? 'noMatch' : 'noSelection'}`;
  return (
    <Screen title={t('allergens.freeFrom.title')} isScrollable={false}>
      <ItemList
        items={matchingDishes}
        renderItem={(dish) => <DishRow dish={dish} />}
        header={
          <>
            <PickerField
              label={t('allergens.freeFrom.field')}
              text={excludedAllergens.map((code) => t(`common.allergens.${code}`)).join(', ')}
              placeholder={t('allergens.freeFrom.choose')}
              icon="chevron-down"
              onPress={() => setIsSelecting(true)}
            />
            {hasSelection && (
              <ResultSummary matchCount={matchingDishes.length} dishCount={dishes.length} />
            )}
          </>
        }
        placeholder={
          <EmptyListPlaceholder
            icon="peanut-off-outline"
            title={t(`${placeholderKey}.title`)}
            message={t(`${placeholderKey}.message`)}
          />
        }
        refreshControl={<SyncRefreshControl />}
      />
      {isSelecting && (
        <AllergenSheet
          value={excludedAllergens}
          onChange={setExcludedAllergens}
          matchCount={matchingDishes.length}
          onClose={() => setIsSelecting(false)}
        />
      )}
    </Screen>
  );
}
