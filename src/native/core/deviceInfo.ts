import NativeDeviceInfo from 'react-native-device-info';
import {
  getCountry,
  getCurrencies,
  getLocales,
  uses24HourClock,
  usesMetricSystem,
} from 'react-native-localize';
import type { DeviceInfo } from '../../platform';

export function readDeviceInfo(): DeviceInfo {
  return {
    model: NativeDeviceInfo.getModel(),
    system: `${NativeDeviceInfo.getSystemName()} ${NativeDeviceInfo.getSystemVersion()}`,
    appVersion: `${NativeDeviceInfo.getVersion()} (${NativeDeviceInfo.getBuildNumber()})`,
    languageTags: getLocales().map(locale => locale.languageTag),
    countryCode: getCountry(),
    currencyCode: getCurrencies()[0],
    usesMetricSystem: usesMetricSystem(),
    uses24HourClock: uses24HourClock(),
  };
}
