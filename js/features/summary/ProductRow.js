import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Column, Row} from '../../components/layout';
import {Tag} from '../../components/Tag';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useFormatter} from '../../components/useFormatter';
import {spacing} from '../../theme/tokens';

const MAX_COLLAPSED_BATCH_COUNT = 6;

/** `product` is one of the `products` of `summarizeHistory`. A press reveals the batches that do not fit. */
export function ProductRow({product: {applications, batches}}) {
  const {t} = useTranslation();
  const {formatProductName} = useFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  const [latest] = applications;
  const visibleBatches = isExpanded ? batches : batches.slice(0, MAX_COLLAPSED_BATCH_COUNT);
  const hiddenCount = batches.length - visibleBatches.length;
  const details = [
    t(`types.${latest.type}`),
    latest.brand,
    t('faceMap.applicationCount', {count: applications.length}),
  ];

  const content = (
    <Column gap="tiny" style={styles.row}>
      <Text variant="bodyStrong">{formatProductName(latest)}</Text>
      <Text variant="caption" color="secondaryText">
        {[...details, batches.length === 0 && t('summary.withoutBatch')].filter(Boolean).join(' · ')}
      </Text>
      <Row gap="tiny" isWrapping>
        {visibleBatches.map((batch) => (
          <Tag key={batch} label={batch} isMono />
        ))}
        {hiddenCount > 0 ? <Tag tone="primary" label={t('common.showMore', {count: hiddenCount})} /> : null}
      </Row>
    </Column>
  );
  if (batches.length <= MAX_COLLAPSED_BATCH_COUNT) {
    return content;
  }
  return (
    <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {paddingVertical: spacing.gap},
});
