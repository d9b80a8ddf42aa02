import AsyncStorage from '@react-native-async-storage/async-storage'
import * as netInfo from '@react-native-community/netinfo'
import * as calendar from 'expo-calendar/legacy'
import { CryptoDigestAlgorithm, digestStringAsync, getRandomValues, randomUUID } from 'expo-crypto'
import * as documentPicker from 'expo-document-picker'
import { Directory, File, Paths } from 'expo-file-system'
import * as keepAwake from 'expo-keep-awake'
import * as print from 'expo-print'
import * as sharing from 'expo-sharing'
import * as splashScreen from 'expo-splash-screen'
import { Linking, Platform } from 'react-native'
import blobUtil from 'react-native-blob-util'
import Pdf from 'react-native-pdf'

export const device = {
  platform: Platform.OS,
  keyValueStorage: AsyncStorage,
  fileSystem: { Directory, File, Paths },
  documentPicker,
  sharing,
  print,
  calendar,
  netInfo,
  // React Native keeps replies in an HTTP cache, and would show an old match list.
  requestHeaders: { 'Cache-Control': 'no-cache, no-store' },
  blobUtil,
  keepAwake,
  linking: Linking,
  splashScreen,
  Pdf,
  getRandomValues,
  sha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
  newId: randomUUID,
  now: () => new Date(),
}
