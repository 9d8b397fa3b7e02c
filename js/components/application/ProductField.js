import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {CheckRow} from '../CheckRow';
import {FormTextField} from '../form/FormTextField';

/** The product's name. With `isUnknownAllowed`, an empty name can be answered with "I don't remember". */
export function ProductField({isUnknownAllowed}) {
  const {t} = useTranslation();
  const {values, setFieldValue} = useFormikContext();
  return (
    <View>
      {values.isProductUnknown ? null : (
        <FormTextField name="productName" label={t('application.productName')} autoCorrect={false} />
      )}
      {isUnknownAllowed && !values.productName ? (
        <CheckRow
          title={t('application.markProductUnknown')}
          isChecked={values.isProductUnknown}
          onPress={() => setFieldValue('isProductUnknown', !values.isProductUnknown)}
        />
      ) : null}
    </View>
  );
}
