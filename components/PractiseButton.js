import { useNavigation } from '@react-navigation/native';
import { verbSetup } from '../games/setup';
import Button from './Button';

/** Starts `game` on just these verbs, whatever the topic filter. */
export default function PractiseButton({ game, verbIds, settings, ...props }) {
  const navigation = useNavigation();
  const start = () => navigation.navigate('Game', { setup: verbSetup(game, verbIds, settings) });
  return <Button onPress={start} {...props} />;
}
