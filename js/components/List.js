import {FlashList} from '@shopify/flash-list';
import {StyleSheet} from 'react-native';
import {spacing} from '../theme/tokens';
import {FLOATING_BUTTON_CLEARANCE} from './FloatingButton';

/** A FlashList with the screen's padding. A state passed as `ListEmptyComponent` is centered in the free space. */
export function List({hasFloatingButton = false, ...props}) {
  return (
    <FlashList
      // The default would keep a newly added row hidden above the first visible one.
      maintainVisibleContentPosition={{disabled: true}}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={hasFloatingButton ? styles.contentAboveButton : styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, paddingHorizontal: spacing.screen, paddingBottom: spacing.screen},
  contentAboveButton: {flexGrow: 1, paddingHorizontal: spacing.screen, paddingBottom: FLOATING_BUTTON_CLEARANCE},
});
