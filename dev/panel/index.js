import {createRoot} from 'react-dom/client';
import ControlPanel from './ControlPanel';
import {createPreview} from './createPreview';
import PhoneFrame from './PhoneFrame';
import './panel.css';
import './phoneFrame.css';

const preview = createPreview(new URLSearchParams(location.search));

// The iframes and the browser tests reach the simulation through this global.
window.preview = preview;

createRoot(document.getElementById('root')).render(
  <main>
    <PhoneFrame preview={preview} phone={preview.phones.A} />
    <PhoneFrame preview={preview} phone={preview.phones.B} />
    <ControlPanel preview={preview} />
  </main>,
);
