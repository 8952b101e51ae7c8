import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useCallback, useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { LanguageProvider } from '../contexts/LanguageContext';
import { ServicesProvider } from '../contexts/ServicesContext';
import { fontAssets } from '../theme';
import { openLibrary } from '../workflows/openLibrary';
import FatalError from './FatalError';

SplashScreen.preventAutoHideAsync();

function renderCrash({ resetErrorBoundary }) {
  return <FatalError code="unexpected" onRetry={() => resetErrorBoundary()} />;
}

/**
 * Keeps the splash screen until the fonts and the library are ready, then provides the services
 * and the language to `children`, inside an error boundary.
 */
export default function LaunchGate({ services, children }) {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const [launch, setLaunch] = useState(null);

  const startLaunch = useCallback(() => {
    openLibrary(services).then(
      (database) => setLaunch({ services: { ...services, database } }),
      (error) => setLaunch({ error }),
    );
  }, [services]);
  useEffect(startLaunch, [startLaunch]);

  // If the fonts fail to load, text falls back on the system font.
  const isReady = Boolean(launch && (areFontsLoaded || fontError));
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  function handleRetry() {
    setLaunch(null);
    startLaunch();
  }

  if (!isReady) return null;
  return (
    <LanguageProvider database={launch.services?.database}>
      {launch.error ? (
        <FatalError code={launch.error.code} onRetry={handleRetry} />
      ) : (
        <ServicesProvider services={launch.services}>
          <ErrorBoundary fallbackRender={renderCrash}>{children}</ErrorBoundary>
        </ServicesProvider>
      )}
    </LanguageProvider>
  );
}
