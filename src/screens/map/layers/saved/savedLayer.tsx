import type { SavedPlace, SavedPlaceKind } from '@okolo/map-core/places';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSavedPlaces } from '../../../../api/savedPlaces';
import { Chip } from '../../../../components/common';
import { getCategoryMarker, type MapPin } from '../../../../components/map';
import { SaveButton, useSavedPlaceName } from '../../../../components/place';
import { useAppNavigation } from '../../../../navigation/types';
import { defineMapLayer, type LayerContent } from '../types';

export const savedLayer = null;
