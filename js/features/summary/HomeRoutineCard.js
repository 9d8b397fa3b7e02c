import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ListCard} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {selectActiveProducts} from '../../domain/homeProducts';
import {createRoutineFormatter} from '../../locales/createRoutineFormatter';
import {useRecords} from '../../session/storeHooks';

export function HomeRoutineCard() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const products = selectActiveProducts(useRecords('homeProducts'));
  const {formatCategory, formatSchedule} = createRoutineFormatter(t);

  function describeProduct(product) {
    return `${[formatCategory(product.category), product.brand].filter(Boolean).join(' · ')}\n${formatSchedule(product)}`;
  }

  return (
    <ListCard>
      {products.map((product) => (
        <ListRow key={product.id} title={product.name} description={describeProduct(product)} />
      ))}
      {products.length === 0 ? (
        <ListRow
          icon="lotion-outline"
          title={t('summary.noHomeProducts')}
          description={t('summary.noHomeProductsHint')}
          onPress={() => navigation.navigate('Routine')}
        />
      ) : null}
    </ListCard>
  );
}
