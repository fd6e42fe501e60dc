import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import CrashGuard from './components/CrashGuard';
import { useReducedMotion } from './device/accessibility';
import { fontFiles } from './device/fontFiles';
import GameScreen from './screens/GameScreen';
import HomeScreen from './screens/HomeScreen';
import PerformanceScreen from './screens/PerformanceScreen';
import PracticeSetupScreen from './screens/PracticeSetupScreen';
import QuizListScreen from './screens/QuizListScreen';
import ResultsScreen from './screens/ResultsScreen';
import SettingsScreen from './screens/SettingsScreen';
import VerbDetailScreen from './screens/VerbDetailScreen';
import VerbListScreen from './screens/VerbListScreen';
import WordBankScreen from './screens/WordBankScreen';
import { deviceRepository } from './storage/deviceRepository';
import ProgressProvider from './storage/ProgressProvider';

const Stack = createStackNavigator();

const guarded = ({ children }) => <CrashGuard>{children}</CrashGuard>;
const documentTitle = { formatter: () => 'German Verb Practice' };

export default function App({ repository = deviceRepository }) {
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  const reducedMotion = useReducedMotion();
  const screenOptions = {
    headerShown: false,
    cardStyle: styles.fill,
    ...(reducedMotion && { animation: 'none' }),
  };

  return (
    <GestureHandlerRootView style={styles.fill}>
      <SafeAreaProvider>
        <ProgressProvider repository={repository}>
          <StatusBar style="dark" />
          {(fontsLoaded || fontError) && (
            <NavigationContainer documentTitle={documentTitle}>
              <Stack.Navigator screenOptions={screenOptions} screenLayout={guarded}>
                <Stack.Screen name="Home" component={HomeScreen} />
                <Stack.Screen name="PracticeSetup" component={PracticeSetupScreen} />
                <Stack.Screen name="Game" component={GameScreen} />
                <Stack.Screen name="Results" component={ResultsScreen} />
                <Stack.Screen name="WordBank" component={WordBankScreen} />
                <Stack.Screen name="VerbList" component={VerbListScreen} />
                <Stack.Screen name="VerbDetail" component={VerbDetailScreen} />
                <Stack.Screen name="QuizList" component={QuizListScreen} />
                <Stack.Screen name="Performance" component={PerformanceScreen} />
                <Stack.Screen name="Settings" component={SettingsScreen} />
              </Stack.Navigator>
            </NavigationContainer>
          )}
        </ProgressProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
