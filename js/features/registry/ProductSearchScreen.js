import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {ProductRow} from '../../components/application/ProductRow';
import {Button} from '../../components/Button';
import {CheckRow} from '../../components/CheckRow';
import {TextField} from '../../components/form/TextField';
import {IconButton} from '../../components/IconButton';
import {Column} from '../../components/layout';
import {List} from '../../components/List';
import {Footnote, Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {SectionTitle} from '../../components/Section';
import {EmptyState, LoadingState} from '../../components/states';
import {useFormatter} from '../../components/useFormatter';
import {createFreeTextChoice} from '../../domain/productChoices';
import {MAX_NAME_LENGTH} from '../../domain/text';
import {useStoredRegistry} from '../../session/registryHooks';
import {useIsOffline} from '../../session/SessionContext';
import {spacing} from '../../theme/tokens';
import {returnToForm} from './returnToForm';
import {useProductSearch} from './useProductSearch';

function NoRows({query, isRegistryComplete}) {
  const {t} = useTranslation();
  if (!query) {
    return <EmptyState icon="magnify" title={t('registry.introTitle')} message={t('registry.introMessage')} />;
  }
  return (
    <EmptyState
      icon="magnify-close"
      title={t('registry.noResultTitle')}
      message={t(isRegistryComplete ? 'registry.noResultMessage' : 'registry.noLocalResultMessage')}
    />
  );
}

function ListFooter({search, fetchedAt}) {
  const {t} = useTranslation();
  const {formatDate} = useFormatter();
  return (
    <Column style={styles.footer}>
      {search.isSearching ? <LoadingState message={t('registry.searching')} /> : null}
      {search.error ? (
        <>
          <Notice tone="warning" message={t('registry.searchFailed')} />
          <Button label={t('common.retry')} icon="refresh" variant="outlined" isCompact onPress={search.retry} />
        </>
      ) : null}
      <Footnote
        message={
          fetchedAt ? t('registry.catalogDate', {date: formatDate(fetchedAt, 'numeric')}) : t('registry.noCatalog')
        }
      />
    </Column>
  );
}

/** Takes the parameters `formRouteName`, and `productName` as the first query. */
export function ProductSearchScreen({navigation, route}) {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  const {products, fetchedAt, rememberProduct} = useStoredRegistry();
  const [text, setText] = useState(route.params.productName.slice(0, MAX_NAME_LENGTH));
  const [includeExpired, setIncludeExpired] = useState(false);
  const query = text.trim();
  const search = useProductSearch(products, query, includeExpired);

  function chooseRow({choice, registryProduct}) {
    if (registryProduct) {
      rememberProduct(registryProduct);
    }
    returnToForm(navigation, route, {choice});
  }

  const scanButton = (
    <IconButton
      icon="barcode-scan"
      label={t('registry.openScanner')}
      onPress={() => navigation.replace('ProductScan', route.params)}
    />
  );
  const clearButton = (
    <IconButton icon="close" label={t('registry.clearSearch')} color="secondaryText" onPress={() => setText('')} />
  );
  const freeTextButton = (
    <Button
      label={t('registry.useFreeText')}
      icon="pencil-outline"
      variant="outlined"
      isCompact
      onPress={() => chooseRow({choice: createFreeTextChoice(query)})}
    />
  );
  const listHeader = (
    <>
      <Notice icon="cloud-off-outline" message={isOffline && t('registry.offline')} />
      {query ? (
        <CheckRow
          title={t('registry.includeExpired')}
          isChecked={includeExpired}
          onPress={() => setIncludeExpired(!includeExpired)}
        />
      ) : null}
    </>
  );

  return (
    <Screen
      title={t('registry.searchTitle')}
      actions={scanButton}
      footer={query && freeTextButton}
      isScrollable={false}
    >
      <Column style={styles.searchField}>
        <TextField
          label={t('registry.searchLabel')}
          value={text}
          onChangeText={setText}
          maxLength={MAX_NAME_LENGTH}
          autoFocus
          autoCorrect={false}
          enterKeyHint="search"
          trailing={text ? clearButton : null}
        />
      </Column>
      <List
        data={search.rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => (row.choice ? 'product' : 'section')}
        renderItem={({item: row}) =>
          row.choice ? (
            <ProductRow choice={row.choice} registryProduct={row.registryProduct} onPress={() => chooseRow(row)} />
          ) : (
            <SectionTitle>{t(`registry.sections.${row.sectionName}`)}</SectionTitle>
          )
        }
        ListHeaderComponent={listHeader}
        ListEmptyComponent={
          search.isSearching ? null : <NoRows query={query} isRegistryComplete={!isOffline && !search.error} />
        }
        ListFooterComponent={<ListFooter search={search} fetchedAt={fetchedAt} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  searchField: {paddingHorizontal: spacing.screen, paddingBottom: spacing.small},
  footer: {paddingTop: spacing.card},
});
