import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colours, space } from '../theme';
import AppText from './AppText';
import Button from './Button';
import Card from './Card';

/** `confirm` is the Button for an action that needs asking; closing is always the safe way out. */
export default function Dialog({ title, message, closeLabel, onClose, confirm }) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <View style={[styles.scrim, { paddingTop: top + space.l, paddingBottom: bottom + space.l }]}>
        <Card style={styles.card}>
          <ScrollView tabIndex={0} contentContainerStyle={styles.words}>
            <AppText role="heading" size="title" bold colour={colours.navy} maxScale={1.5}>
              {title}
            </AppText>
            <AppText size="body">{message}</AppText>
          </ScrollView>
          <Button label={closeLabel} onPress={onClose} />
          {confirm && <Button look="danger" {...confirm} />}
        </Card>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.l,
    backgroundColor: colours.scrim,
  },
  card: { width: '100%', maxWidth: 400, maxHeight: '100%', padding: space.l },
  words: { gap: space.s, paddingBottom: space.s },
});
