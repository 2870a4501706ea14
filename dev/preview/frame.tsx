import {createRoot} from 'react-dom/client';
import {ControlPanel} from './ControlPanel';

const appWindow = document.querySelector('iframe')?.contentWindow;
const container = document.querySelector('aside');
if (!appWindow || !container) {
  throw new Error('index.html needs an iframe and an aside element.');
}

const root = createRoot(container);
const renderPanel = () => root.render(<ControlPanel appWindow={appWindow} />);

// Each load of the app's page creates new stand-ins.
appWindow.frameElement?.addEventListener('load', renderPanel);
if ('standIns' in appWindow) {
  renderPanel();
}
