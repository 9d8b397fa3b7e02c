import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FilterChips} from '../../components/FilterChips';
import {FloatingButton} from '../../components/FloatingButton';
import {Column} from '../../components/layout';
import {List} from '../../components/List';
import {NoProductsState} from '../../components/routine/NoProductsState';
import {Screen} from '../../components/Screen';
import {EmptyState} from '../../components/states';
import {SyncIndicator} from '../../components/SyncIndicator';
import {useRefreshControl} from '../../components/useRefreshControl';
import {useToday} from '../../components/useToday';
import {selectActiveProducts, selectArchivedProducts} from '../../domain/homeProducts';
import {useRecords} from '../../session/storeHooks';
import {ProductCard} from './ProductCard';

export function HomeProductsScreen({navigation}) {
  const {t} = useTranslation();
  const today = useToday();
  const refreshControl = useRefreshControl();
  const products = useRecords('homeProducts');
  const [filter, setFilter] = useState('active');
  const productsByFilter = useMemo(
    () => ({active: selectActiveProducts(products), archived: selectArchivedProducts(products)}),
    [products],
  );
  const options = Object.entries(productsByFilter).map(([value, {length}]) => ({
    value,
    label: `${t(`homeProducts.filters.${value}`)} · ${length}`,
  }));

  function addProduct() {
    setFilter('active');
    navigation.navigate('HomeProductForm');
  }

  const emptyHistory = (
    <EmptyState
      icon="archive-outline"
      title={t('homeProducts.emptyHistoryTitle')}
      message={t('homeProducts.emptyHistoryMessage')}
    />
  );
  return (
    <Screen
      title={t('homeProducts.title')}
      isScrollable={false}
      floatingButton={<FloatingButton label={t('common.add')} onPress={addProduct} />}
    >
      <List
        data={productsByFilter[filter]}
        keyExtractor={(product) => product.id}
        renderItem={({item}) => <ProductCard product={item} today={today} />}
        refreshControl={refreshControl}
        hasFloatingButton
        ListHeaderComponent={
          <Column gap="small">
            <SyncIndicator />
            <FilterChips label={t('homeProducts.title')} options={options} value={filter} onChange={setFilter} />
          </Column>
        }
        ListEmptyComponent={filter === 'active' ? <NoProductsState /> : emptyHistory}
      />
    </Screen>
  );
}
