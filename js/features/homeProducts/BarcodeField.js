import {useNavigation, useRoute} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {useFormikContext} from 'formik';
import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {fetchProductByGtin} from '../../api/registry';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {IconButton} from '../../components/IconButton';
import {Row} from '../../components/layout';
import {useRoutineFormatter} from '../../components/routine/useRoutineFormatter';
import {Text} from '../../components/Text';
import {useSession} from '../../session/SessionContext';
import {spacing} from '../../theme/tokens';

/** Finds a GTIN among the patient's own products, which works offline, and then in the registry. */
function useProductLookup() {
  const {client, store} = useSession();
  return useMutation({
    async mutationFn(gtin) {
      const ownProduct = store.listRecords('homeProducts').find((product) => product.gtin === gtin);
      if (ownProduct) {
        return {source: 'ownProduct', name: ownProduct.name, brand: ownProduct.brand, category: ownProduct.category};
      }
      const registryProduct = await fetchProductByGtin(client, gtin);
      return registryProduct && {source: 'registry', name: registryProduct.name, brand: registryProduct.brand};
    },
  });
}

/** Takes the route parameter `scannedGtin`, which the scan screen sets. A match fills only the fields that are empty. */
export function BarcodeField() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const scannedGtin = useRoute().params?.scannedGtin;
  const {values, setFieldValue, setValues} = useFormikContext();
  const {formatBarcode} = useRoutineFormatter();
  const lookup = useProductLookup();

  function fillEmptyFields(match) {
    setValues((current) => ({
      ...current,
      name: current.name.trim() ? current.name : match.name,
      brand: current.brand.trim() ? current.brand : (match.brand ?? ''),
      category: current.category ?? match.category ?? null,
    }));
  }

  const applyScan = useEffectEvent((gtin) => {
    navigation.setParams({scannedGtin: undefined});
    setFieldValue('gtin', gtin);
    lookup.mutate(gtin, {onSuccess: (match) => match && fillEmptyFields(match)});
  });
  useEffect(() => {
    if (scannedGtin) {
      applyScan(scannedGtin);
    }
  }, [scannedGtin]);

  function removeBarcode() {
    lookup.reset();
    setFieldValue('gtin', null);
  }

  if (!values.gtin) {
    return (
      <Button
        label={t('homeProducts.scan')}
        icon="barcode-scan"
        variant="outlined"
        onPress={() => navigation.navigate('HomeProductScan')}
      />
    );
  }
  const outcome = lookup.isSuccess ? (lookup.data?.source ?? 'noMatch') : lookup.status;
  return (
    <Card style={styles.card}>
      <Row>
        <Icon name="barcode-scan" />
        <Text variant="bodyStrong" isMono maxFontSizeMultiplier={1.2} style={styles.digits}>
          {formatBarcode(values.gtin)}
        </Text>
        <IconButton
          icon="close"
          label={t('homeProducts.removeBarcode')}
          color="secondaryText"
          onPress={removeBarcode}
        />
      </Row>
      <Text variant="caption" color="secondaryText" aria-live="polite">
        {lookup.isIdle ? t('homeProducts.barcode') : t(`homeProducts.lookup.${outcome}`)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingTop: spacing.tiny, paddingRight: spacing.small, gap: 0},
  digits: {flex: 1},
});
