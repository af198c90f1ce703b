import type { ScreenRegistry } from '../../navigation/screenRegistry';
import { CountryPickerScreen } from './CountryPickerScreen';

export type MapParamList = { CountryPicker: undefined };

export const mapScreens: ScreenRegistry<MapParamList> = {
  CountryPicker: { component: CountryPickerScreen },
};
