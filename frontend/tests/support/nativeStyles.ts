/** Makes className resolve as on a phone, from the output of compileStyles.js. */

// Under Jest, NativeWind does not wrap React Native's components by itself.
import 'react-native-css-interop/dist/runtime/components';

import { StyleSheet } from 'nativewind';
import { Platform } from 'react-native';

StyleSheet.registerCompiled(
  jest.requireActual(`../../node_modules/.cache/native-styles/${Platform.OS}.json`),
);
