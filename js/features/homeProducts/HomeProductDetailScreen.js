import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Fact} from '../../components/application/ApplicationFacts';
import {Button} from '../../components/Button';
import {Card, Divider} from '../../components/Card';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {useRoutineFormatter} from '../../components/routine/useRoutineFormatter';
import {Screen} from '../../components/Screen';
import {EmptyState} from '../../components/states';
import {useToast} from '../../components/Toast';
import {getToday} from '../../domain/calendarDates';
import {restoreProduct} from '../../domain/homeProducts';
import {useSession} from '../../session/SessionContext';
import {useRecord} from '../../session/storeHooks';
import {ArchiveSheet} from './ArchiveSheet';
import {ProductHeading} from './ProductHeading';

function ProductFacts({product}) {
  const {t} = useTranslation();
  const {formatBarcode, formatSchedule, listPeriodLabels} = useRoutineFormatter();
  const periodLabels = listPeriodLabels(product);
  return (
    <Card>
      <ProductHeading product={product} />
      <Divider />
      <Fact label={t('homeProducts.schedule')} value={formatSchedule(product)} isWide />
      <Fact label={t('homeProducts.periods', {count: periodLabels.length})} value={periodLabels.join('\n')} isWide />
      {product.gtin ? (
        <Fact label={t('homeProducts.barcode')} value={formatBarcode(product.gtin)} isMono isWide />
      ) : null}
    </Card>
  );
}

/** Shows the product of the parameter `id`, and archives, restores or deletes it. */
export function HomeProductDetailScreen({navigation, route}) {
  const {t} = useTranslation();
  const {store} = useSession();
  const showToast = useToast();
  const {id} = route.params;
  const product = useRecord('homeProducts', id);
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  if (!product) {
    return (
      <Screen title={t('homeProducts.detailTitle')}>
        <EmptyState icon="delete-outline" title={t('homeProducts.deleted')} />
      </Screen>
    );
  }

  function leaveScreen(messageKey) {
    showToast(t(messageKey));
    navigation.goBack();
  }

  function handleRestore() {
    store.saveRecord('homeProducts', {id, ...restoreProduct(product, getToday())}).then(
      () => showToast(t('homeProducts.restored')),
      () => showToast(t('routine.saveFailed')),
    );
  }

  async function handleArchive(archivedAt) {
    await store.saveRecord('homeProducts', {id, archivedAt});
    leaveScreen('homeProducts.archived');
  }

  async function deleteProduct() {
    await store.deleteRecord('homeProducts', id);
    leaveScreen('homeProducts.deleted');
  }

  const editButton = (
    <Button
      label={t('common.edit')}
      icon="pencil-outline"
      onPress={() => navigation.navigate('HomeProductForm', {id})}
    />
  );
  return (
    <Screen title={t('homeProducts.detailTitle')} footer={editButton}>
      <ProductFacts product={product} />
      {product.archivedAt ? (
        <Button
          label={t('homeProducts.restore')}
          icon="archive-arrow-up-outline"
          variant="outlined"
          onPress={handleRestore}
        />
      ) : (
        <Button
          label={t('homeProducts.archive')}
          icon="archive-outline"
          variant="outlined"
          onPress={() => setOpenSheet('archive')}
        />
      )}
      <Button
        label={t('homeProducts.delete')}
        icon="delete-outline"
        variant="dangerText"
        onPress={() => setOpenSheet('delete')}
      />
      {openSheet === 'archive' ? (
        <ArchiveSheet product={product} onArchive={handleArchive} onDismiss={closeSheet} />
      ) : null}
      {openSheet === 'delete' ? (
        <ConfirmSheet
          title={t('homeProducts.deleteTitle')}
          message={t('homeProducts.deleteMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={deleteProduct}
          onDismiss={closeSheet}
        />
      ) : null}
    </Screen>
  );
}
