import {useEffect, useState} from 'react';
import {AppRoot} from './src/AppRoot';
import {startApp, type AppDependencies, type AppRuntime} from './src/startApp';

export default function App({
  device,
  apiUrl,
  apiAdapter,
}: Omit<AppDependencies, 'openSocket'>) {
  const [runtime, setRuntime] = useState<AppRuntime>();

  useEffect(() => {
    void startApp({device, apiUrl, apiAdapter}).then(setRuntime);
  }, [device, apiUrl, apiAdapter]);

  // The native splash screen shows until the navigator is ready.
  return runtime ? <AppRoot runtime={runtime} /> : null;
}
