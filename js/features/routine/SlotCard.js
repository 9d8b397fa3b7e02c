import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {Row} from '../../components/layout';
import {SLOT_ICONS} from '../../components/routine/icons';
import {useRoutineFormatter} from '../../components/routine/useRoutineFormatter';
import {Tag} from '../../components/Tag';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useIsLargeText} from '../../components/useIsLargeText';
import {sizes, spacing} from '../../theme/tokens';

const MIN_WIDTH_FOR_INLINE_CAPTION = 360;

function ChecklistRow({item: {product, isDue, isDone}, onPress}) {
  const {t} = useTranslation();
  const {formatCategory} = useRoutineFormatter();
  const {width, fontScale} = useWindowDimensions();
  const isInline = width / fontScale >= MIN_WIDTH_FOR_INLINE_CAPTION;
  return (
    <Touchable role="checkbox" aria-checked={isDone} onPress={onPress} style={styles.row}>
      <Icon name={isDone ? 'check-circle' : 'circle-outline'} size={28} color={isDone ? 'primary' : 'secondaryText'} />
      <View style={[styles.labels, isInline && styles.inlineLabels]}>
        <Text variant="bodyStrong" numberOfLines={3} style={isInline && styles.inlineName}>
          {product.name}
        </Text>
        <Text variant="caption" color="secondaryText" numberOfLines={1} style={isInline && styles.inlineCaption}>
          {isDue ? formatCategory(product.category) : t('routine.optional')}
        </Text>
      </View>
    </Touchable>
  );
}

/** `items` come from `listChecklistItems`. `onChange(items, isDone)` checks or unchecks some of them. */
export function SlotCard({slot, items, onChange}) {
  const {t} = useTranslation();
  const isLargeText = useIsLargeText();
  const title = t(`routine.slots.${slot}`);
  const dueItems = items.filter((item) => item.isDue);
  const doneCount = dueItems.filter((item) => item.isDone).length;
  // Completing a slot leaves its optional products alone, unless it has no others.
  const remainingItems = (dueItems.length > 0 ? dueItems : items).filter((item) => !item.isDone);

  const checkAllButton =
    items.length > 1 && remainingItems.length > 0 ? (
      <Button
        label={t('routine.checkAll')}
        aria-label={`${t('routine.checkAll')}: ${title}`}
        variant="text"
        isCompact
        onPress={() => onChange(remainingItems, true)}
        style={styles.checkAll}
      />
    ) : null;
  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <Row gap="small" isWrapping style={styles.header}>
        <View style={styles.slotIcon}>
          <Icon name={SLOT_ICONS[slot]} color={items.length > 0 ? 'primary' : 'secondaryText'} />
        </View>
        <Text role="heading" aria-level={2} variant="cardTitle" style={styles.title}>
          {title}
        </Text>
        {isLargeText ? null : checkAllButton}
        {dueItems.length > 0 ? (
          <Tag
            label={t('routine.doneCount', {doneCount, dueCount: dueItems.length})}
            tone={remainingItems.length === 0 ? 'primary' : 'neutral'}
          />
        ) : null}
        {items.length === 0 ? (
          <Text variant="caption" color="secondaryText">
            {t('routine.emptySlot')}
          </Text>
        ) : null}
      </Row>
      {items.map((item) => (
        <ChecklistRow key={item.product.id} item={item} onPress={() => onChange([item], !item.isDone)} />
      ))}
      {isLargeText ? checkAllButton : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingVertical: spacing.tiny, gap: 0},
  header: {minHeight: sizes.touchTarget, alignContent: 'center', rowGap: 0, columnGap: 6},
  slotIcon: {width: 28, alignItems: 'center'},
  title: {flexGrow: 1},
  checkAll: {paddingHorizontal: spacing.tiny},
  row: {minHeight: 48, paddingVertical: spacing.tiny, flexDirection: 'row', alignItems: 'center', gap: spacing.gap},
  labels: {flex: 1},
  inlineLabels: {flexDirection: 'row', alignItems: 'center', gap: spacing.small},
  inlineName: {flex: 1},
  inlineCaption: {maxWidth: '40%'},
});
