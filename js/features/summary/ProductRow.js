import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../components/Icon';
import {Fill, Row} from '../../components/layout';
import {Tag} from '../../components/Tag';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useFormatter} from '../../components/useFormatter';
import {APPLICATION_TYPE_ICONS, spacing} from '../../theme/tokens';
import {useTheme} from '../../theme/useTheme';
import {describeProduct} from './describeProduct';

/** `product` is one of the `products` of `summarizeHistory`. */
export function ProductRow({product, onPress}) {
  const {t} = useTranslation();
  const {applicationTypes} = useTheme().colors;
  const texts = describeProduct(product, {t, formatter: useFormatter()});
  const [{type}] = product.applications;

  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Row gap="small">
        <Icon name={APPLICATION_TYPE_ICONS[type]} color={applicationTypes[type].color} />
        <Fill>
          <Text variant="bodyStrong">{texts.name}</Text>
          <Text variant="caption" color="secondaryText">
            {texts.typeAndBrand}
          </Text>
        </Fill>
        <Icon name="chevron-right" color="secondaryText" />
      </Row>
      <View>
        {texts.regions ? <Text variant="label">{texts.regions}</Text> : null}
        <Text variant="caption" color="secondaryText">
          {`${texts.applicationCount} · ${texts.period}`}
        </Text>
      </View>
      <Row gap="tiny" isWrapping>
        {texts.batches.map((batch) => (
          <Tag key={batch} label={batch} isMono />
        ))}
        {texts.earlierBatches ? <Tag label={texts.earlierBatches} /> : null}
        {texts.withoutBatch ? <Tag label={texts.withoutBatch} /> : null}
        {texts.afterExpiry ? <Tag tone="warning" icon="alert-outline" label={texts.afterExpiry} /> : null}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {paddingVertical: spacing.gap, gap: spacing.small},
});
