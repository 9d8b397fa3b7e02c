import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {Row} from '../../components/layout';

/** The buttons at the bottom of an item's card. Without `removeLabel`, there is only the edit button. */
export function ItemActions({removeLabel, onRemove, editLabel, onEdit}) {
  return (
    <Row gap="small" isWrapping style={styles.row}>
      {removeLabel ? <Button label={removeLabel} variant="dangerText" isCompact onPress={onRemove} /> : null}
      <Button label={editLabel} icon="pencil-outline" variant="outlined" isCompact onPress={onEdit} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {justifyContent: 'flex-end'},
});
