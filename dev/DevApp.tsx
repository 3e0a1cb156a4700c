import { App } from '@preread/mobile/App';
import './dev.css';
import { DevPanel } from './panel/DevPanel';
import { createDevServices } from './services/createDevServices';
import { SystemSheet } from './services/SystemSheet';

const modelUrl = process.env.EXPO_PUBLIC_MODEL_URL;
const services = createDevServices(modelUrl);

export function DevApp() {
  return (
    <App services={services}>
      <SystemSheet />
      <DevPanel modelUrl={modelUrl} onSimulateCall={services.dictation.simulateCall} />
    </App>
  );
}
