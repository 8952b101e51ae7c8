import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import DirectionView from './components/DirectionView';
import LaunchGate from './components/LaunchGate';
import ToastHost from './components/ToastHost';
import { CameraSessionProvider } from './contexts/CameraSessionContext';
import { EntitlementProvider } from './contexts/EntitlementContext';
import { ImportsProvider } from './contexts/ImportsContext';
import { useLanguage } from './contexts/LanguageContext';
import { PhotosProvider } from './contexts/PhotosContext';
import AnimateScreen from './screens/AnimateScreen';
import CameraPhotoDetailScreen from './screens/CameraPhotoDetailScreen';
import ConnectScreen from './screens/ConnectScreen';
import EditorScreen from './screens/EditorScreen';
import GalleryScreen from './screens/GalleryScreen';
import LanguageScreen from './screens/LanguageScreen';
import LegalScreen from './screens/LegalScreen';
import PaywallScreen from './screens/PaywallScreen';
import RemoteShutterScreen from './screens/RemoteShutterScreen';
import SettingsScreen from './screens/SettingsScreen';
import { colors, fontFamilyByWeight, navigationTheme, paperTheme, typography } from './theme';

const Stack = createNativeStackNavigator();

const SCREEN_OPTIONS = {
  headerBackButtonDisplayMode: 'minimal',
  headerShadowVisible: false,
  headerTitleAlign: 'center',
  headerTitleStyle: { fontFamily: fontFamilyByWeight[600], fontSize: typography.headline.fontSize },
  // From iOS 26 a drag anywhere goes back by default, which would take drags from the picture.
  fullScreenGestureEnabled: false,
};

function Navigation() {
  const { t, direction } = useLanguage();
  return (
    <DirectionView direction={direction} style={styles.root}>
      <PaperProvider theme={paperTheme}>
        <NavigationContainer theme={navigationTheme} direction={direction}>
          <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
            <Stack.Screen
              name="Gallery"
              component={GalleryScreen}
              options={{ title: t('gallery.title'), headerShown: false }}
            />
            <Stack.Screen
              name="Connect"
              component={ConnectScreen}
              options={{ title: t('titles.connect') }}
            />
            <Stack.Screen
              name="CameraPhotoDetail"
              component={CameraPhotoDetailScreen}
              options={{ title: '' }}
            />
            <Stack.Screen
              name="RemoteShutter"
              component={RemoteShutterScreen}
              options={{ title: t('titles.remoteShutter') }}
            />
            <Stack.Screen
              name="Editor"
              component={EditorScreen}
              options={{ title: t('titles.editor') }}
            />
            <Stack.Screen
              name="Animate"
              component={AnimateScreen}
              options={{ title: t('titles.animate') }}
            />
            <Stack.Screen
              name="Paywall"
              component={PaywallScreen}
              options={{ title: '', presentation: 'modal' }}
            />
            <Stack.Screen
              name="Settings"
              component={SettingsScreen}
              options={{ title: t('titles.settings') }}
            />
            <Stack.Screen
              name="Language"
              component={LanguageScreen}
              options={{ title: t('titles.language') }}
            />
            <Stack.Screen
              name="Legal"
              component={LegalScreen}
              options={({ route }) => ({ title: t(`titles.${route.params.page}`) })}
            />
          </Stack.Navigator>
        </NavigationContainer>
      </PaperProvider>
      <ToastHost />
    </DirectionView>
  );
}

export default function App({ services }) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <StatusBar style="light" />
        <LaunchGate services={services}>
          <EntitlementProvider>
            <CameraSessionProvider>
              <PhotosProvider>
                <ImportsProvider>
                  <Navigation />
                </ImportsProvider>
              </PhotosProvider>
            </CameraSessionProvider>
          </EntitlementProvider>
        </LaunchGate>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
