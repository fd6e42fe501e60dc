import { StyleSheet, View } from 'react-native';
import { VERB_GAMES } from '../games/catalogue';
import { colours, space } from '../theme';
import Icon from './Icon';
import MenuTile from './MenuTile';

const LEVELS = ['easy', 'medium', 'hard'];

function Trailing({ difficulty, isChosen }) {
  return (
    <View style={styles.trailing}>
      {isChosen && <Icon name="checkmark-circle" colour={colours.right} />}
      <View style={styles.stars}>
        {LEVELS.map((level, index) => (
          <Icon
            key={level}
            name={index < difficulty ? 'star' : 'star-outline'}
            size={13}
            colour={colours.paper}
          />
        ))}
      </View>
    </View>
  );
}

export default function GamePicker({ chosen, onChoose }) {
  return (
    <View role="radiogroup" aria-label="Game" style={styles.games}>
      {VERB_GAMES.map((rules) => (
        <MenuTile
          key={rules.id}
          role="radio"
          aria-checked={rules === chosen}
          aria-label={`${rules.title}, ${LEVELS[rules.difficulty - 1]}. ${rules.blurb}`}
          title={rules.title}
          detail={rules.blurb}
          ground={rules === chosen ? colours.rust : colours.navy}
          trailing={<Trailing difficulty={rules.difficulty} isChosen={rules === chosen} />}
          onPress={() => onChoose(rules)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  games: { gap: space.s },
  trailing: { alignItems: 'center' },
  stars: { flexDirection: 'row' },
});
