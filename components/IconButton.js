import { StyleSheet } from 'react-native';
import { colours, touchTarget } from '../theme';
import Icon from './Icon';
import Tappable from './Tappable';

export default function IconButton({ icon, label, round, ...props }) {
  return (
    <Tappable aria-label={label} style={[styles.button, round && styles.round]} {...props}>
      <Icon name={icon} size={24} colour={round ? colours.white : colours.navy} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  round: { borderRadius: touchTarget / 2, backgroundColor: colours.navy },
});
