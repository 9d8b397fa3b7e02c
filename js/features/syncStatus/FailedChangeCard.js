import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {Row} from '../../components/layout';
import {Notice} from '../../components/Notice';
import {Text} from '../../components/Text';
import {useToast} from '../../components/Toast';
import {useFormatter} from '../../components/useFormatter';
import {useSession} from '../../session/SessionContext';

// The screen that edits a record of each collection. A change without one can be sent again or discarded.
const EDIT_ROUTES = {applications: 'ApplicationForm', homeProducts: 'HomeProductForm'};

function listFieldLabels(t, fieldErrors = {}) {
  const names = Object.keys(fieldErrors).map((path) => path.split('.')[0].replace(/^region.*/, 'regions'));
  return [...new Set(names)].map((name) => t(`application.${name}`, {defaultValue: ''})).filter(Boolean);
}

export function FailedChangeCard({change: {collection, record, serverRecord, error}}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {store} = useSession();
  const {formatError} = useFormatter();
  const showToast = useToast();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const {productName, name} = record.deletedAt ? (serverRecord ?? {}) : record;
  const kind = [t(`collections.${collection}`), record.deletedAt && t('sync.deletion')].filter(Boolean).join(' · ');
  const editRoute = !record.deletedAt && record.source !== 'clinic' && EDIT_ROUTES[collection];
  const fieldLabels = listFieldLabels(t, error.fields);
  const fieldHint =
    fieldLabels.length > 0
      ? ` ${t('sync.checkFields', {count: fieldLabels.length, fields: fieldLabels.join(', ')})}`
      : '';

  function retryChange() {
    store.retryChange(collection, record.id).catch((retryError) => showToast(formatError(retryError)));
  }

  return (
    <Card>
      <View>
        <Text variant="caption" color="secondaryText">
          {kind}
        </Text>
        {productName || name ? <Text variant="cardTitle">{productName || name}</Text> : null}
      </View>
      <Notice tone="error" message={formatError(error) + fieldHint} />
      <Row isWrapping style={styles.actions}>
        <Button label={t('common.discard')} variant="dangerText" isCompact onPress={() => setIsDiscarding(true)} />
        {editRoute ? (
          <Button label={t('sync.fix')} isCompact onPress={() => navigation.navigate(editRoute, {id: record.id})} />
        ) : (
          <Button label={t('common.retry')} isCompact onPress={retryChange} />
        )}
      </Row>
      {isDiscarding ? (
        <ConfirmSheet
          title={t('sync.discardTitle')}
          message={t(serverRecord ? 'sync.discardEditMessage' : 'sync.discardNewMessage')}
          confirmLabel={t('common.discard')}
          onConfirm={() => store.discardChange(collection, record.id)}
          onDismiss={() => setIsDiscarding(false)}
        />
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: {justifyContent: 'flex-end'},
});
