import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ColorSchemeProvider } from '../../shared/theme/color-scheme-provider';
import { FONT_ASSETS } from '../../shared/theme/font-assets';
import { CurrentTimeProvider } from '../current-time';
import { RootNavigator } from './root-navigator';
import { AppErrorBoundary } from '../errors/app-error-boundary';
import { FormDraftWriterProvider } from '../forms/form-draft-writer-provider';
import { createQueryClient } from '../queries/query-client';

export function RootLayout() {
  const [queryClient] = useState(createQueryClient);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  if (!areFontsLoaded && !fontError) return null;

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ColorSchemeProvider>
          <QueryClientProvider client={queryClient}>
            <CurrentTimeProvider>
              <FormDraftWriterProvider>
                <StatusBar style="auto" />
                <AppErrorBoundary>
                  <RootNavigator />
                </AppErrorBoundary>
              </FormDraftWriterProvider>
            </CurrentTimeProvider>
          </QueryClientProvider>
        </ColorSchemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
