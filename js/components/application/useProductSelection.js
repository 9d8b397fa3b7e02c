import {useNavigation, useRoute} from '@react-navigation/native';
import {useFormikContext} from 'formik';
import {useEffect, useEffectEvent, useState} from 'react';
import {Keyboard} from 'react-native';
import {
  applyBarcode,
  applyEarlierUnit,
  applyProductChoice,
  createOwnChoice,
  dropRegistration,
  dropScannedFields,
} from '../../domain/productChoices';
import {findProductByRegistration} from '../../domain/searchCatalog';

/**
 * Changes the product of the enclosing application form. The search and scan screens answer by returning to the form's
 * route with the parameter `productSelection`, which is `{choice?, scan?}`. `products` are those on the device.
 */
export function useProductSelection(products) {
  const navigation = useNavigation();
  const {name: formRouteName, params} = useRoute();
  const {values, setValues} = useFormikContext();
  const [lastSelection, setLastSelection] = useState({});
  const registryProduct = findProductByRegistration(products, values.registrationNumber);

  function applySelection({choice, scan}) {
    const proposedType = lastSelection.choice?.type ?? registryProduct?.applicationType;
    const newValues = choice ? applyProductChoice(values, choice, {registryProduct, proposedType}) : values;
    setValues(scan ? applyBarcode(newValues, scan, lastSelection.scan) : newValues);
    setLastSelection({choice, scan: scan ?? lastSelection.scan});
  }

  /** Takes the product and the unit of an earlier `application`. */
  function chooseRecentProduct(application) {
    const choice = createOwnChoice(application);
    const {scan} = lastSelection;
    // A scan has an `outcome` when it matched no product. Its package can then be of any product.
    const isScanOfOtherProduct = scan?.gtin && !scan.outcome && choice.productName !== values.productName;
    const keptValues = isScanOfOtherProduct ? dropScannedFields(values, scan) : values;
    // The user has already given this product its type, so that type replaces the selected one.
    const newValues = applyProductChoice(keptValues, choice, {registryProduct, proposedType: values.type});
    setValues(applyEarlierUnit(newValues, application));
    setLastSelection({choice, scan: isScanOfOtherProduct ? undefined : scan});
  }

  const consumeSelection = useEffectEvent((selection) => {
    applySelection(selection);
    navigation.setParams({productSelection: undefined});
  });
  const returnedSelection = params?.productSelection;
  useEffect(() => {
    if (returnedSelection) {
      consumeSelection(returnedSelection);
    }
  }, [returnedSelection]);

  function openScreen(screenName) {
    Keyboard.dismiss();
    navigation.navigate(screenName, {formRouteName, productName: values.productName});
  }

  return {
    registryProduct,
    lastSelection,
    chooseProduct: (choice) => applySelection({choice}),
    chooseRecentProduct,
    // A registration number is valid only with the name that the registry gives it.
    editName: (productName) => setValues({...dropRegistration(values, registryProduct), productName}),
    openSearch: () => openScreen('ProductSearch'),
    openScanner: () => openScreen('ProductScan'),
  };
}
