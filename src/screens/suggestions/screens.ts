import type { ScreenRegistry } from '../../navigation/screenRegistry';
import { AddPlaceScreen } from './AddPlaceScreen';
import { SuggestEditScreen } from './SuggestEditScreen';
import { SuggestionQueueScreen } from './SuggestionQueueScreen';
import { SuggestionsScreen } from './SuggestionsScreen';

export type SuggestionsParamList = {
  Suggestions: undefined;
  AddPlace: undefined;
  SuggestEdit: { placeId: string };
  SuggestionQueue: undefined;
};

export const suggestionsScreens: ScreenRegistry<SuggestionsParamList> = {
  Suggestions: { component: SuggestionsScreen, path: 'suggestions' },
  AddPlace: { component: AddPlaceScreen },
  SuggestEdit: { component: SuggestEditScreen },
  SuggestionQueue: {
    component: SuggestionQueueScreen,
    path: 'admin/suggestions',
  },
};
