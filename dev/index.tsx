import '@expo/metro-runtime';
import '@/global.css';
import './browser/preview.css';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { createDeviceServices } from '@/services/createDeviceServices';

import { createBrowserServices } from './browser/createBrowserServices';
import { DevPanel } from './browser/DevPanel';
import { DevApp } from './DevApp';
import { DevEnvironment } from './DevEnvironment';
import { createDevMenu } from './devMenu';
import { registerPhoneMenu } from './registerPhoneMenu';

declare global {
  /** Lets the debugger console and the Playwright tests control the fakes. */
  var devEnvironment: DevEnvironment;
  /** Set by a Playwright test that configures the fakes and then calls `startApp` itself. */
  var isAppStartDeferred: boolean | undefined;
}

const isBrowser = Platform.OS === 'web';
const environment = new DevEnvironment(
  isBrowser ? createBrowserServices() : createDeviceServices(),
);
const menuSections = createDevMenu(environment);
if (!isBrowser) void registerPhoneMenu(menuSections);

globalThis.devEnvironment = environment;
if (!globalThis.isAppStartDeferred) environment.startApp();

registerRootComponent(() => (
  <>
    <DevApp environment={environment} />
    {isBrowser && <DevPanel sections={menuSections} />}
  </>
));
