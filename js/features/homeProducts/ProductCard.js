import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Card} from '../../components/Card';
import {Row} from '../../components/layout';
import {SLOT_ICONS} from '../../components/routine/icons';
import {useRoutineFormatter} from '../../components/routine/useRoutineFormatter';
import {Tag} from '../../components/Tag';
import {formatNumericDate} from '../../domain/calendarDates';
import {WEEKDAYS} from '../../domain/homeProducts';
import {spacing} from '../../theme/tokens';
import {ProductHeading} from './ProductHeading';

function ScheduleTags({product: {slots, weekdays, startDate}, today}) {
  const {t} = useTranslation();
  const {formatWeekdays} = useRoutineFormatter();
  return (
    <>
      {slots.map((slot) => (
        <Tag key={slot} icon={SLOT_ICONS[slot]} label={t(`routine.slots.${slot}`)} />
      ))}
      {weekdays.length < WEEKDAYS.length ? <Tag label={formatWeekdays(weekdays)} /> : null}
      {startDate > today ? (
        <Tag tone="primary" label={t('homeProducts.startsOn', {date: formatNumericDate(startDate)})} />
      ) : null}
    </>
  );
}

/** Shows the schedule of a product in use, or the periods of use of an archived one. */
export function ProductCard({product, today}) {
  const navigation = useNavigation();
  const {listPeriodLabels} = useRoutineFormatter();
  return (
    <Card onPress={() => navigation.navigate('HomeProductDetail', {id: product.id})} style={styles.card}>
      <ProductHeading product={product} numberOfLines={2}>
        <Row isWrapping gap="tiny" style={styles.tags}>
          {product.archivedAt ? (
            listPeriodLabels(product).map((label) => <Tag key={label} label={label} />)
          ) : (
            <ScheduleTags product={product} today={today} />
          )}
        </Row>
      </ProductHeading>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {marginTop: spacing.gap},
  tags: {marginTop: spacing.small},
});
