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
  return (
    <Swipeable
      renderRightActions={backdrop}
      rightThreshold={80}
      onSwipeableWillOpen={onRemove}
      containerStyle={styles.container}
    >
      {children}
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
