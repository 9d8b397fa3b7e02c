import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {ScannerView} from '../../components/ScannerView';
import {Screen} from '../../components/Screen';
import {parseBarcode} from '../../domain/parseBarcode';
import {returnToForm} from './returnToForm';
import {useGtinLookup} from './useGtinLookup';

/** Takes the parameters `formRouteName`, and the form's `productName`, which may be empty. */
export function ProductScanScreen({navigation, route}) {
  const {t} = useTranslation();
  const {isReady, hasStarted, lookUpGtin} = useGtinLookup();
  // Some labels have one code for the product and another for the batch and expiry, so the results are merged.
  const [scan, setScan] = useState({gtin: null, batch: null, expiryDate: null, error: null});
  // The camera can report another frame before the render that shows this one.
  const latestScanRef = useRef(scan);
  const hasPackageFields = Boolean(scan.batch || scan.expiryDate);
  const isAwaitingProduct = scan.error === 'missing_gtin' && hasPackageFields;

  function handleScan(code) {
    const previousScan = latestScanRef.current;
    if (previousScan.gtin) {
      return;
    }
    const {gtin, batch, expiryDate, error} = parseBarcode(code);
    const newScan = {
      gtin,
      batch: batch ?? previousScan.batch,
      expiryDate: expiryDate ?? previousScan.expiryDate,
      error,
    };
    latestScanRef.current = newScan;
    setScan(newScan);
    if (gtin) {
      lookUpGtin(gtin, ({choice, outcome}) => returnToForm(navigation, route, {choice, scan: {...newScan, outcome}}));
    } else if ((batch || expiryDate) && route.params.productName) {
      returnToForm(navigation, route, {scan: newScan});
    }
  }

  return (
    <Screen title={t('registry.scanTitle')}>
      <ScannerView hint={t('registry.scanHint')} isPaused={!isReady} onScan={handleScan}>
        <Notice tone="primary" icon="magnify" message={hasStarted && t('registry.lookingUp')} />
        <Notice tone="primary" message={isAwaitingProduct && t('registry.scanProductNext')} />
        <Notice
          tone="error"
          message={!hasStarted && !isAwaitingProduct && scan.error && t(`barcodeErrors.${scan.error}`)}
        />
        <Button
          label={t('registry.enterManually')}
          icon="keyboard-outline"
          variant="outlined"
          onPress={() => returnToForm(navigation, route, {scan})}
        />
      </ScannerView>
    </Screen>
  );
}
