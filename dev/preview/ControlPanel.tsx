import {useSyncExternalStore} from 'react';
import type {LocationResult} from '../../src/device/types';
import {centralPrishtina} from '../standIns/state';
import {standInStateKey} from './bridge';

const locations: Record<string, LocationResult> = {
  Prishtinë: {status: 'granted', position: centralPrishtina},
  Prizren: {status: 'granted', position: {lat: 42.2139, lng: 20.7397}},
  'Zürich (abroad)': {status: 'granted', position: {lat: 47.377, lng: 8.542}},
  Denied: {status: 'denied'},
  Timeout: {status: 'timeout'},
};

interface SelectProps<Value> {
  label: string;
  options: Record<string, Value>;
  value: Value;
  onChange(value: Value): void;
}

function Select<Value>({label, options, value, onChange}: SelectProps<Value>) {
  const selectedName = Object.keys(options).find(
    name => JSON.stringify(options[name]) === JSON.stringify(value),
  );

  function selectOption(name: string) {
    const option = options[name];
    if (option !== undefined) {
      onChange(option);
    }
  }

  return (
    <label>
      {label}
      <select
        value={selectedName}
        onChange={event => selectOption(event.target.value)}>
        {Object.keys(options).map(name => (
          <option key={name}>{name}</option>
        ))}
      </select>
    </label>
  );
}

/** Operates the simulated phone and shows what the app asked of it. */
export function ControlPanel({appWindow}: {appWindow: Window}) {
  const {subscribe, getState, setState, tapNotification} = appWindow.standIns;
  const state = useSyncExternalStore(subscribe, getState);
  const restartApp = () => appWindow.location.reload();

  function reinstallApp() {
    localStorage.removeItem(standInStateKey);
    restartApp();
  }

  return (
    <>
      <h2>Simulated phone</h2>
      <Select
        label="Network"
        options={{Online: true, Offline: false}}
        value={state.isOnline}
        onChange={isOnline => setState({isOnline})}
      />
      <Select
        label="Location"
        options={locations}
        value={state.location}
        onChange={location => setState({location})}
      />
      <Select
        label="Notifications"
        options={
          {
            'Not asked': 'undetermined',
            Allowed: 'granted',
            Denied: 'denied',
          } as const
        }
        value={state.notificationPermission}
        onChange={notificationPermission => setState({notificationPermission})}
      />
      <Select
        label="System language"
        options={{English: 'en', Shqip: 'sq'}}
        value={state.languages[0] ?? 'en'}
        onChange={language => {
          setState({languages: [language]});
          restartApp();
        }}
      />
      <button onClick={restartApp}>Restart app</button>{' '}
      <button onClick={reinstallApp}>Reinstall app</button>
      <h2>Opened and shared</h2>
      <ul>
        {[...state.openedUrls, ...state.shares.map(share => share.message)].map(
          (text, index) => (
            <li key={index}>{text}</li>
          ),
        )}
      </ul>
      <h2>Scheduled notifications</h2>
      <ul>
        {state.scheduledNotifications.map(({id, title, timestamp, data}) => (
          <li key={id}>
            {new Date(timestamp).toLocaleString()}: {title}{' '}
            <button onClick={() => tapNotification(data)}>Tap</button>
          </li>
        ))}
      </ul>
    </>
  );
}
