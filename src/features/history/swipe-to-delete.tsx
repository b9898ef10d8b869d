import { type ReactElement, type ReactNode, useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '@/components/icon';
import { radius, space } from '@/theme/tokens';
import { useColors } from '@/theme/use-colors';

/** How far a swipe must travel to count. */
const THRESHOLD = 80;

interface Props {
  /** The list reuses this view for other rows. */
  rowId: string;
  onDelete: () => Promise<unknown>;
  children: ReactNode;
}

export function SwipeToDelete({ rowId, onDelete, children }: Props): ReactElement {
  const swipeable = useRef<SwipeableMethods>(null);
  useLayoutEffect(() => swipeable.current?.reset(), [rowId]);
  return (
    <Swipeable
      ref={swipeable}
      rightThreshold={THRESHOLD}
      renderRightActions={renderBackdrop}
      // Also closes a row whose deletion failed, or that comes back in the same view on undo.
      onSwipeableWillOpen={() => void onDelete().then(() => swipeable.current?.reset())}
    >
      {children}
    </Swipeable>
  );
}

function renderBackdrop(): ReactElement {
  return <Backdrop />;
}

function Backdrop(): ReactElement {
  return (
    <View aria-hidden style={[styles.backdrop, { backgroundColor: useColors().danger }]}>
      <Icon name="trash" color="background" />
    </View>
  );
}

const styles = StyleSheet.create({
  // Inset by a point, so that no red shows round the row's corners at rest.
  backdrop: {
    flex: 1,
    margin: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: space.xl,
    borderRadius: radius.card,
  },
});
