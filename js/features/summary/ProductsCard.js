import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ListCard} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {PagedListCard} from '../../components/PagedListCard';
import {ProductRow} from './ProductRow';
import {ProductSheet} from './ProductSheet';

/** `products` comes from `summarizeHistory`. */
export function ProductsCard({products}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [selectedKey, setSelectedKey] = useState(null);
  const selectedProduct = products.find(({key}) => key === selectedKey);

  if (products.length === 0) {
    return (
      <ListCard>
        <ListRow
          icon="plus"
          title={t('timeline.addFirst')}
          description={t('summary.noApplications')}
          onPress={() => navigation.navigate('ApplicationForm')}
        />
      </ListCard>
    );
  }
  return (
    <>
      <PagedListCard
        items={products}
        renderItem={(product) => (
          <ProductRow key={product.key} product={product} onPress={() => setSelectedKey(product.key)} />
        )}
      />
      {selectedProduct ? <ProductSheet product={selectedProduct} onDismiss={() => setSelectedKey(null)} /> : null}
    </>
  );
}
