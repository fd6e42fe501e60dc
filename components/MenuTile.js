import { StyleSheet, View } from 'react-native';
import { useRoom } from '../device/accessibility';
import { colours, raised, row, space } from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import Tappable from './Tappable';

export default function MenuTile({
  icon,
  title,
  detail,
  ground = colours.navy,
  trailing,
  ...props
}) {
  const { hasLargeText } = useRoom();
  return (
    <Tappable style={[styles.tile, { backgroundColor: ground }]} {...props}>
      {icon && !hasLargeText && <Icon name={icon} size={26} colour={colours.white} />}
      <View style={styles.words}>
        <AppText size="body" bold colour={colours.white} maxScale={1.7}>
          {title}
        </AppText>
        {detail && (
          <AppText size="caption" colour={colours.white}>
            {detail}
          </AppText>
        )}
      </View>
      {trailing ?? <Icon name="chevron-forward" colour={colours.white} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: { ...raised, ...row, gap: space.m, minHeight: 60, padding: space.m },
  words: { flex: 1, gap: 2 },
});
