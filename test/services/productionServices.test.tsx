import Constants from 'expo-constants';
import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';

import { createProductionServices } from '@/services/createProductionServices';
import { AndroidDatePicker } from '@/services/datePicker/AndroidDatePicker';
import { IosDatePicker } from '@/services/datePicker/IosDatePicker';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-constants', () => ({ __esModule: true, default: {} }));
jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('expo-speech-recognition', () => ({}));
jest.mock('expo-sqlite', () => ({}));
jest.mock('react-native-webview', () => ({}));

const LOCALE = { languageTag: 'en-US', regionCode: 'DE', currencyCode: 'EUR' };

beforeEach(() => {
  Constants.expoConfig = { version: '1.2.3' };
  jest.mocked(getLocales).mockReturnValue([LOCALE, { languageTag: 'fr-FR' }]);
});

describe('device', () => {
  it('has the first locale and the app version', () => {
    expect(createProductionServices().device).toMatchObject({ ...LOCALE, appVersion: '1.2.3' });
  });

  it('has the OS release, not the Android API level', () => {
    jest
      .spyOn(Platform, 'constants', 'get')
      .mockReturnValue({ osVersion: '15', Release: '15', Version: 35 });
    expect(createProductionServices().device).toMatchObject({
      osName: Platform.OS,
      osVersion: '15',
    });
  });

  it('has the date picker of its platform', () => {
    expect(createProductionServices().DatePicker).toBe(
      Platform.select({ ios: IosDatePicker, android: AndroidDatePicker }),
    );
  });
});

describe('apiBaseUrl', () => {
  it('comes from the app config', () => {
    Constants.expoConfig.extra = { apiBaseUrl: 'https://sync.example.com' };
    expect(createProductionServices().apiBaseUrl).toBe('https://sync.example.com');
  });

  it('is null when the app config has none', () => {
    expect(createProductionServices().apiBaseUrl).toBeNull();
  });
});

describe('without vendors', () => {
  it.each(['getProducts', 'purchase', 'restore', 'getEntitlement'])(
    'billing rejects %s as unavailable',
    async (methodName) => {
      const { billing } = createProductionServices();
      await expect(billing[methodName]('pro_monthly')).rejects.toMatchObject({
        code: 'unavailable',
      });
    },
  );

  it('no ad is requested, loaded or completed', async () => {
    const { ads } = createProductionServices();
    expect([ads.load(), ads.isLoaded(), await ads.show()]).toEqual([
      false,
      false,
      { completed: false },
    ]);
  });

  it('no crash report is accepted, even with consent', () => {
    const { crashReporter } = createProductionServices();
    crashReporter.setEnabled(true);
    expect(crashReporter.sendReport({})).toBe(false);
  });
});
