import { StyleSheet } from 'react-native';
import { colours, space } from '../theme';
import AppText from './AppText';
import Card from './Card';
import Icon from './Icon';

export default function EmptyState({ icon, message, children }) {
  return (
    <Card style={styles.card}>
      <Icon name={icon} size={40} colour={colours.rust} style={styles.icon} />
      <AppText size="body" bold centred colour={colours.navy}>
        {message}
      </AppText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.l, gap: space.m },
  icon: { alignSelf: 'center' },
});
