import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/Swipeable';
import { colours, radius, space } from '../theme';
import AppText from './AppText';
import Icon from './Icon';

const backdrop = () => (
  <View aria-hidden style={styles.backdrop}>
    <Icon name="trash" colour={colours.white} />
    <AppText size="caption" bold colour={colours.white}>
      Remove
    </AppText>
  </View>
);

/** The only user of Swipeable, which gesture-handler drops after Expo SDK 57. */
export default function SwipeToRemove({ onRemove, children }) {
  // The row is told, since a browser takes the end of a mouse drag for a click on it.
  const [isDragged, setDragged] = useState(false);
  return (
    <Swipeable
      renderRightActions={backdrop}
      rightThreshold={80}
      onSwipeableOpenStartDrag={() => setDragged(true)}
      onSwipeableClose={() => setDragged(false)}
      onSwipeableWillOpen={onRemove}
      containerStyle={styles.container}
    >
      {children(isDragged)}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'visible' },
  backdrop: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: space.l,
    borderRadius: radius + 1,
    backgroundColor: colours.rust,
  },
});
