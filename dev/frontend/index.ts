/** The development entry point, for Expo Go, a development build and the browser preview. */

import { registerRootComponent } from 'expo';
import { type ComponentType, createElement, lazy, Suspense } from 'react';
import { Platform } from 'react-native';

async function loadDevApp(): Promise<{ default: ComponentType }> {
  // The app's modules need CanvasKit when they are imported.
  if (Platform.OS === 'web') {
    const { prepareBrowser } = await import('./browser/prepareBrowser');
    await prepareBrowser();
  }
  const { DevApp } = await import('./DevApp');
  return { default: DevApp };
}

const LazyDevApp = lazy(loadDevApp);

registerRootComponent(() => createElement(Suspense, null, createElement(LazyDevApp)));
