import { StyleSheet } from 'react-native';
import { colours, raised, row, space } from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import Tappable from './Tappable';

const LOOKS = {
  main: [colours.button, colours.white],
  quiet: [colours.answer, colours.button],
  danger: [colours.rust, colours.white],
  disabled: [colours.disabled, colours.disabledInk],
};

export default function Button({
  label,
  look = 'main',
  icon,
  disabled,
  style,
  children,
  ...props
}) {
  const [backgroundColor, ink] = LOOKS[disabled ? 'disabled' : look];
  return (
    <Tappable disabled={disabled} style={[styles.button, { backgroundColor }, style]} {...props}>
      {icon && <Icon name={icon} size={18} colour={ink} />}
      <AppText size="body" bold centred capitals colour={ink} maxScale={1.6} style={styles.label}>
        {label}
      </AppText>
      {children}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...raised,
    ...row,
    justifyContent: 'center',
    minHeight: 50,
    padding: space.s,
    overflow: 'hidden',
  },
  label: { flexShrink: 1 },
});
