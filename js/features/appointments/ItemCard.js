import {StyleSheet} from 'react-native';
import {ApplicationHeading} from '../../components/application/ApplicationHeading';
import {Card} from '../../components/Card';
import {Row} from '../../components/layout';
import {Notice} from '../../components/Notice';
import {useFormatter} from '../../components/useFormatter';

/** The frame of an application under review: its heading, the children, the `error` of the last action, and the `actions`. */
export function ItemCard({item, error, actions, children}) {
  const {formatError, formatProductName} = useFormatter();
  return (
    <Card role="group" aria-label={formatProductName(item)}>
      <ApplicationHeading application={item} />
      {children}
      <Notice tone="error" message={error && formatError(error)} />
      {actions ? (
        <Row gap="small" isWrapping style={styles.actions}>
          {actions}
        </Row>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: {justifyContent: 'flex-end'},
});
