import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatNumericDate, getToday} from '../../domain/calendarDates';
import {isRegistrationCurrent} from '../../domain/searchCatalog';
import {spacing} from '../../theme/tokens';
import {Fill, Row} from '../layout';
import {Tag} from '../Tag';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {TypeIcon} from './TypeIcon';

/** Returns the validity in words. A date that contradicts the status, as a medicine's can, is left out. */
function formatValidity(t, {status, validUntil}, isCurrent) {
  const hasPassed = validUntil !== null && validUntil < getToday();
  const date = validUntil && formatNumericDate(validUntil);
  if (isCurrent) {
    return validUntil && !hasPassed ? t('registry.validUntil', {date}) : t('registry.current');
  }
  return status === 'cancelled' ? t('registry.cancelled') : t('registry.expiredOn', {date});
}

/** The number of a registration, with its validity when the device has its `registryProduct`. */
export function RegistrationDetails({registrationNumber, registryProduct}) {
  const {t} = useTranslation();
  const isCurrent = registryProduct && isRegistrationCurrent(registryProduct, getToday());
  return (
    <>
      <Text variant="caption" color="secondaryText">
        {'ANVISA '}
        <Text variant="caption" color="secondaryText" isMono>
          {registrationNumber}
        </Text>
        {registryProduct ? ` · ${formatValidity(t, registryProduct, isCurrent)}` : null}
      </Text>
      {registryProduct && !isCurrent ? (
        <Row style={styles.tagRow}>
          <Tag tone="warning" icon="alert-outline" label={t('registry.notCurrent')} />
        </Row>
      ) : null}
    </>
  );
}

/** A product choice as a button. It is greyed when the registration of `registryProduct` is not current. */
export function ProductRow({choice, registryProduct, onPress}) {
  const {t} = useTranslation();
  const {productName, brand, registrationNumber, type} = choice;
  const isGreyed = registryProduct && !isRegistrationCurrent(registryProduct, getToday());
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      <View style={isGreyed && styles.greyedIcon}>
        <TypeIcon type={type ?? 'other'} />
      </View>
      <Fill>
        <Text variant="bodyStrong" color={isGreyed ? 'secondaryText' : 'text'} numberOfLines={3}>
          {productName}
        </Text>
        <Text variant="caption" color="secondaryText" numberOfLines={1}>
          {[type && t(`types.${type}`), brand].filter(Boolean).join(' · ')}
        </Text>
        {registrationNumber ? (
          <RegistrationDetails registrationNumber={registrationNumber} registryProduct={registryProduct} />
        ) : (
          <Row style={styles.tagRow}>
            <Tag icon="pencil-outline" label={t('registry.freeText')} />
          </Row>
        )}
      </Fill>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {paddingVertical: 10, flexDirection: 'row', alignItems: 'flex-start', gap: spacing.gap},
  greyedIcon: {opacity: 0.4},
  tagRow: {marginTop: spacing.tiny},
});
