import { createRoot } from 'react-dom/client';
import { App } from '@/app/App';
import { createAppRuntime } from '@/app/app-runtime';
import type { FakeServices } from './fakes/fake-services';
import { Gallery } from './gallery/Gallery';
import { createBrowserServices } from './preview/browser-services';
import { DevPanel } from './preview/DevPanel';
import { loadRequestedFixture } from './preview/fixture-loader';
import { emulateNativeBehavior } from './preview/native-behavior';
import { PhoneFrame } from './preview/PhoneFrame';
import './preview/preview.css';

declare global {
  interface Window {
    devServices: FakeServices;
  }
}

const services = createBrowserServices();
window.devServices = services;
loadRequestedFixture(services.storage);
emulateNativeBehavior();

const runtime = createAppRuntime(services);
const Content = new URLSearchParams(location.search).has('gallery') ? Gallery : App;

createRoot(document.getElementById('root')!).render(
  <PhoneFrame panel={<DevPanel />}>
    <Content runtime={runtime} />
  </PhoneFrame>,
);
