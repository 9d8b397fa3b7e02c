import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {ScannerView} from '../../components/ScannerView';
import {Screen} from '../../components/Screen';
import {parseBarcode} from '../../domain/parseBarcode';

/** Returns to the product form with the parameter `scannedGtin`. */
export function HomeProductScanScreen({navigation}) {
  const {t} = useTranslation();
  const [errorCode, setErrorCode] = useState(null);

  function handleScan(code) {
    const {gtin, error} = parseBarcode(code);
    if (gtin) {
      navigation.popTo('HomeProductForm', {scannedGtin: gtin}, {merge: true});
    } else {
      setErrorCode(error);
    }
  }

  return (
    <Screen title={t('homeProducts.scan')}>
      <ScannerView hint={t('homeProducts.scanHint')} onScan={handleScan}>
        <Notice tone="error" message={errorCode && t(`barcodeErrors.${errorCode}`)} />
        <Button
          label={t('homeProducts.typeInstead')}
          icon="keyboard-outline"
          variant="outlined"
          onPress={navigation.goBack}
        />
      </ScannerView>
    </Screen>
  );
}
