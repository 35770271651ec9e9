import { registerRootComponent } from 'expo';
import { App } from '../src/App';
import { DevFrame } from './app/DevFrame';
import { DEV_ORIGIN } from './app/devServerClient';
import { devBaseMap } from './app/standIns/devBaseMap';
import { devLocation } from './app/standIns/devLocation';
import { localBilling } from './app/standIns/localBilling';
import { localPushService } from './app/standIns/localPushService';
import { SampleAdBanner } from './app/standIns/SampleAdBanner';

const services = {
  serverUrl: `${DEV_ORIGIN}/server`,
  clock: { now: () => Date.now() },
  location: devLocation,
  baseMap: devBaseMap,
  push: localPushService,
  billing: localBilling,
  AdBanner: SampleAdBanner,
};

registerRootComponent(() => (
  <DevFrame>
    <App services={services} />
  </DevFrame>
));
