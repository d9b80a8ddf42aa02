import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import { NavigationContainer } from '@react-navigation/native'
import { createStackNavigator } from '@react-navigation/stack'
import { memo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { Portal, useTheme } from 'react-native-paper'
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context'
import { Provider, useDispatch, useSelector } from 'react-redux'
import {
  Appearance,
  CrashBoundary,
  Glyph,
  MessageBar,
  MessageProvider,
  ServicesContext,
  StorageGate,
  useAppState,
} from './src/components'
import { createStore, readClock, selectSettings } from './src/redux'
import {
  AboutScreen,
  BackupPreviewScreen,
  CatalogueScreen,
  DashboardScreen,
  MatchDetailScreen,
  MatchFormScreen,
  MatchesScreen,
  OnlineImportScreen,
  RecoveryScreen,
  RulebooksScreen,
  SearchAllScreen,
  SettingsScreen,
  StandingScreen,
  ViewerScreen,
  WelcomeScreen,
  WorkRecordScreen,
} from './src/screens'
import { createServices } from './src/services'
import { layout } from './src/theme'

const Stack = createStackNavigator()
const Tab = createBottomTabNavigator()

const TAB_BAR_HEIGHT = 60
// The snackbar sits above the bottom bar of these routes.
const BOTTOM_BAR_HEIGHTS = {
  Tabs: TAB_BAR_HEIGHT,
  Viewer: 60,
  OnlineImport: 68,
  Catalogue: 68,
  WorkRecord: 68,
  BackupPreview: 68,
}
const TABS = [
  ['Dashboard', DashboardScreen, 'chart-box'],
  ['Matches', MatchesScreen, 'calendar-month'],
  ['Rulebooks', RulebooksScreen, 'book-open-variant'],
  ['Settings', SettingsScreen, 'cog'],
]

const guardScreen = ({ children }) => <CrashBoundary>{children}</CrashBoundary>

const Tabs = () => {
  const { t } = useTranslation()
  const { colors, fonts } = useTheme()
  const screenOptions = {
    headerShown: false,
    tabBarInactiveTintColor: colors.onSurfaceVariant,
    tabBarAllowFontScaling: false,
    tabBarLabelStyle: { ...fonts.labelMedium, letterSpacing: 0 },
    tabBarStyle: { height: TAB_BAR_HEIGHT + useSafeAreaInsets().bottom },
  }

  return (
    <Tab.Navigator screenLayout={guardScreen} screenOptions={screenOptions}>
      {TABS.map(([name, component, icon]) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title: t(`tabs.${name}`),
            tabBarAccessibilityLabel: t(`tabs.${name}`),
            tabBarIcon: ({ focused, color }) => (
              <Glyph name={focused ? icon : `${icon}-outline`} color={color} />
            ),
          }}
        />
      ))}
    </Tab.Navigator>
  )
}

const Screens = memo(function Screens() {
  return (
    <Stack.Navigator
      screenLayout={guardScreen}
      screenOptions={{ headerShown: false, cardStyle: layout.fill }}
    >
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="MatchForm" component={MatchFormScreen} />
      <Stack.Screen name="MatchDetail" component={MatchDetailScreen} />
      <Stack.Screen name="OnlineImport" component={OnlineImportScreen} />
      <Stack.Screen name="Standing" component={StandingScreen} />
      <Stack.Screen name="WorkRecord" component={WorkRecordScreen} />
      <Stack.Screen name="Viewer" component={ViewerScreen} />
      <Stack.Screen name="SearchAll" component={SearchAllScreen} />
      <Stack.Screen name="Catalogue" component={CatalogueScreen} />
      <Stack.Screen name="BackupPreview" component={BackupPreviewScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
    </Stack.Navigator>
  )
})

const WelcomeOrScreens = () => {
  const welcomeSeen = useSelector((state) => selectSettings(state).welcomeSeen)
  return welcomeSeen ? <Screens /> : <WelcomeScreen />
}

const Shell = ({ persistor }) => {
  const dispatch = useDispatch()
  const [topRouteName, setTopRouteName] = useState('Tabs')
  useAppState((isForeground) => isForeground && dispatch(readClock()))

  return (
    <NavigationContainer
      theme={useTheme().navigation}
      documentTitle={{ enabled: false }}
      onStateChange={(state) => setTopRouteName(state?.routes[state.index].name)}
    >
      <CrashBoundary isRoot>
        <Portal.Host>
          <StorageGate persistor={persistor} Recovery={RecoveryScreen}>
            <WelcomeOrScreens />
          </StorageGate>
          <MessageBar bottom={BOTTOM_BAR_HEIGHTS[topRouteName] ?? 0} />
        </Portal.Host>
      </CrashBoundary>
    </NavigationContainer>
  )
}

const App = ({ device, presetSettings }) => {
  const [services] = useState(() => createServices(device))
  const [{ store, persistor }] = useState(() => createStore(services, presetSettings))

  return (
    <GestureHandlerRootView style={layout.fill}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <Provider store={store}>
              <Appearance>
                <MessageProvider>
                  <Shell persistor={persistor} />
                </MessageProvider>
              </Appearance>
            </Provider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}

export default App
