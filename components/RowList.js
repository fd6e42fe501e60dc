import { FlatList, StyleSheet, View } from 'react-native';
import { space } from '../theme';

// Not a gap on the container, which FlatList leaves out when it works out what is on screen.
const Spacer = () => <View style={styles.spacer} />;

export default function RowList(props) {
  return (
    <FlatList
      windowSize={7}
      ItemSeparatorComponent={Spacer}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // The last row can scroll clear of a toast.
  content: { padding: space.m, paddingBottom: 64 },
  spacer: { height: 10 },
});
