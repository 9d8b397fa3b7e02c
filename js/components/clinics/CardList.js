import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme/tokens';
import {Column} from '../layout';
import {List} from '../List';
import {useRefreshControl} from '../useRefreshControl';

/** A virtualized list of cards with pull-to-refresh. A recycled row remounts, so no card inherits another's state. */
export function CardList({items, getKey = (item) => item.id, renderCard, header, footer, emptyState, ...props}) {
  return (
    <List
      data={items}
      keyExtractor={getKey}
      renderItem={({item, index}) => (
        <Column key={getKey(item)} style={index > 0 && styles.spaced}>
          {renderCard(item, index)}
        </Column>
      )}
      ListHeaderComponent={
        <View style={styles.top}>{header ? <Column style={styles.header}>{header}</Column> : null}</View>
      }
      ListFooterComponent={footer ? <Column style={styles.spaced}>{footer}</Column> : null}
      ListEmptyComponent={emptyState}
      refreshControl={useRefreshControl()}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  top: {paddingTop: spacing.tiny},
  header: {paddingBottom: spacing.gap},
  spaced: {paddingTop: spacing.gap},
});
