import {PhotoChoiceScreen} from '../features/photos/PhotoChoiceScreen';
import {PhotoComparisonScreen} from '../features/photos/PhotoComparisonScreen';
import {PhotoViewerScreen} from '../features/photos/PhotoViewerScreen';

// These screens follow horizontal drags from edge to edge, which the stack's swipe-back would take over.
const FULL_SCREEN_OPTIONS = {gestureEnabled: false, animation: 'fade'};

export function renderPhotoScreens(Stack) {
  return (
    <>
      <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} options={FULL_SCREEN_OPTIONS} />
      <Stack.Screen name="PhotoComparison" component={PhotoComparisonScreen} options={FULL_SCREEN_OPTIONS} />
      <Stack.Screen name="PhotoChoice" component={PhotoChoiceScreen} />
    </>
  );
}
