import {useFormikContext} from 'formik';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {getToday} from '../../domain/calendarDates';
import {listProductOptions, listProductSuggestions} from '../../domain/productChoices';
import {createCatalogIndex} from '../../domain/searchCatalog';
import {useStoredRegistry} from '../../session/registryHooks';
import {spacing} from '../../theme/tokens';
import {ListCard} from '../Card';
import {CheckRow} from '../CheckRow';
import {FormTextField} from '../form/FormTextField';
import {IconButton} from '../IconButton';
import {Column, Fill, Row} from '../layout';
import {Notice} from '../Notice';
import {Text} from '../Text';
import {ProductRow, RegistrationDetails} from './ProductRow';
import {SuggestionRow} from './SuggestionRow';
import {useProductSelection} from './useProductSelection';

const MIN_SUGGESTION_QUERY_LENGTH = 2;
const MAX_RECENT_PRODUCT_COUNT = 8;

function RecentProducts({ownProductIndex, values, onChoose}) {
  const {t} = useTranslation();
  const applications = ownProductIndex.slice(0, MAX_RECENT_PRODUCT_COUNT).map(({application}) => application);
  return (
    <SuggestionRow
      label={t('registry.sections.own')}
      options={listProductOptions(applications)}
      value={applications.find(({productName, brand}) => productName === values.productName && brand === values.brand)}
      onChange={onChoose}
    />
  );
}

function Suggestions({products, ownProductIndex, query, onChoose}) {
  const catalogIndex = useMemo(() => createCatalogIndex(products), [products]);
  const rows = listProductSuggestions(query, {ownProductIndex, catalogIndex, today: getToday()});
  if (rows.length === 0) {
    return null;
  }
  return (
    <ListCard>
      {rows.map((row, index) => (
        <ProductRow key={index} {...row} onPress={() => onChoose(row.choice)} />
      ))}
    </ListCard>
  );
}

function StoredGtin({gtin, onRemove}) {
  const {t} = useTranslation();
  return (
    <Row gap="tiny" style={styles.details}>
      <Fill>
        <Text variant="caption" color="secondaryText">
          {`${t('application.gtin')} `}
          <Text variant="caption" color="secondaryText" isMono>
            {gtin}
          </Text>
        </Text>
      </Fill>
      <IconButton icon="close" label={t('registry.removeGtin')} color="secondaryText" onPress={onRemove} />
    </Row>
  );
}

/** Says what the last scan has filled, and what is left to the user. */
function ScanNotices({scan, values}) {
  const {t} = useTranslation();
  const isUnmatched = scan.outcome && values.gtin === scan.gtin;
  const outcome = values.productName ? 'attached' : scan.outcome;
  return (
    <>
      <Notice message={isUnmatched && t(`registry.scanOutcomes.${outcome}`)} />
      <Notice tone="primary" message={(scan.batch || scan.expiryDate) && t('registry.checkScannedFields')} />
      <Notice tone="warning" message={scan.error === 'invalid_expiry' && t('barcodeErrors.invalid_expiry')} />
    </>
  );
}

/**
 * The product's name, which is typed, chosen from the registry or scanned. With `isUnknownAllowed`, an empty name can
 * be answered with "I don't remember". The products of `ownProductIndex`, from `indexOwnProducts`, are offered first.
 * The other props go to the text field.
 */
export function ProductField({isUnknownAllowed, ownProductIndex = [], ...fieldProps}) {
  const {t} = useTranslation();
  const {values, setFieldValue} = useFormikContext();
  const {productName, registrationNumber, gtin} = values;
  const {products} = useStoredRegistry();
  const {registryProduct, lastSelection, chooseProduct, chooseRecentProduct, editName, openSearch, openScanner} =
    useProductSelection(products);
  // Suggestions stay after a blur: hiding them would move the form under the user's next tap.
  const [typedName, setTypedName] = useState(null);
  const isSuggesting =
    productName === typedName && !registrationNumber && productName.trim().length >= MIN_SUGGESTION_QUERY_LENGTH;

  function handleNameChange(text) {
    setTypedName(text);
    editName(text);
  }

  function handleSuggestionPress(choice) {
    setTypedName(null);
    chooseProduct(choice);
  }

  function handleRecentProductPress(application) {
    setTypedName(null);
    chooseRecentProduct(application);
  }

  return (
    <Column gap="small">
      <RecentProducts ownProductIndex={ownProductIndex} values={values} onChoose={handleRecentProductPress} />
      {values.isProductUnknown ? null : (
        <FormTextField
          name="productName"
          label={t('application.productName')}
          autoCorrect={false}
          onChangeText={handleNameChange}
          trailing={
            <>
              <IconButton icon="magnify" label={t('registry.openSearch')} onPress={openSearch} />
              <IconButton icon="barcode-scan" label={t('registry.openScanner')} onPress={openScanner} />
            </>
          }
          {...fieldProps}
        />
      )}
      {isSuggesting ? (
        <Suggestions
          products={products}
          ownProductIndex={ownProductIndex}
          query={productName}
          onChoose={handleSuggestionPress}
        />
      ) : null}
      {registrationNumber ? (
        <Column gap="tiny" style={styles.details}>
          <RegistrationDetails registrationNumber={registrationNumber} registryProduct={registryProduct} />
        </Column>
      ) : null}
      {gtin ? <StoredGtin gtin={gtin} onRemove={() => setFieldValue('gtin', null)} /> : null}
      {lastSelection.scan ? <ScanNotices scan={lastSelection.scan} values={values} /> : null}
      {isUnknownAllowed && !productName ? (
        <CheckRow
          title={t('application.markProductUnknown')}
          isChecked={values.isProductUnknown}
          onPress={() => setFieldValue('isProductUnknown', !values.isProductUnknown)}
        />
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  details: {paddingLeft: spacing.tiny},
});
