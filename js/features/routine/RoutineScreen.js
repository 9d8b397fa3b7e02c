import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Chip} from '../../components/Chip';
import {HOME_PRODUCT_ICON} from '../../components/routine/icons';
import {NoProductsState} from '../../components/routine/NoProductsState';
import {Screen} from '../../components/Screen';
import {SyncIndicator} from '../../components/SyncIndicator';
import {useRefreshControl} from '../../components/useRefreshControl';
import {useToday} from '../../components/useToday';
import {createRoutineIndexer} from '../../domain/routine';
import {useRecords} from '../../session/storeHooks';
import {RoutineDays} from './RoutineDays';

/** A new day, or a new value of the parameter `openedAt`, returns the selection to today. */
export function RoutineScreen({navigation, route}) {
  const {t} = useTranslation();
  const today = useToday();
  const refreshControl = useRefreshControl();
  const products = useRecords('homeProducts');
  const checks = useRecords('routineChecks');
  const [indexRoutine] = useState(createRoutineIndexer);
  const routine = useMemo(() => indexRoutine(products, checks), [indexRoutine, products, checks]);
  const hasActiveProducts = products.some((product) => !product.archivedAt);

  const productsButton = (
    <Chip
      label={t('homeProducts.title')}
      icon={HOME_PRODUCT_ICON}
      onPress={() => navigation.navigate('HomeProducts')}
    />
  );
  const addButton = (
    <Button label={t('homeProducts.add')} icon="plus" onPress={() => navigation.navigate('HomeProductForm')} />
  );
  const remindersButton = (
    <Button
      label={t('reminders.title')}
      icon="bell-outline"
      variant="text"
      onPress={() => navigation.navigate('Reminders')}
    />
  );
  return (
    <Screen variant="tab" title={t('tabs.Routine')} actions={productsButton} refreshControl={refreshControl}>
      <SyncIndicator />
      {products.length === 0 ? (
        <NoProductsState>{addButton}</NoProductsState>
      ) : (
        <>
          <RoutineDays key={`${today}:${route.params?.openedAt}`} routine={routine} today={today} />
          {hasActiveProducts ? remindersButton : addButton}
        </>
      )}
    </Screen>
  );
}
