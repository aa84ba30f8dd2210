import '@expo/metro-runtime';
import { App } from '@meandros/frontend/src/App';
import { registerRootComponent } from 'expo';
import { createBrowserAdapters } from './fakes/createBrowserAdapters';
import { createControls, createDevControls } from './preview/controls';
import { applyPhoneInsets, PreviewPage } from './preview/PreviewPage';

const MIN_FRAMED_WINDOW_WIDTH = 900;

async function startApp() {
  const controls = createControls();
  const adapters = await createBrowserAdapters({ controls });
  window.devControls = createDevControls({ controls, adapters });
  if (window.top !== window) applyPhoneInsets();
  registerRootComponent(() => <App adapters={adapters} />);
}

// A wide window shows the phone frame, whose iframe loads this entry again and runs the app.
if (window.top === window && window.innerWidth >= MIN_FRAMED_WINDOW_WIDTH) registerRootComponent(PreviewPage);
else startApp();
