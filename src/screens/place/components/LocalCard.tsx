import {
  detectScript,
  findTranslation,
  type Script,
} from '@okolo/map-core/names';
import {
  formatLocalAddress,
  getCategoryLabel,
  type PlaceDetail,
} from '@okolo/map-core/places';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Button } from '../../../components/common';
import { ScreenScroll } from '../../../components/layout';
import { CategoryIcon } from '../../../components/map';
import { NameText, useDisplayName } from '../../../components/place';
import { useLanguage } from '../../../config/settings';
import { useSystemActions } from '../../../hooks/useSystemActions';
import { defineStyles, radius, spacing } from '../../../styles';
import { useLocalSpeech } from '../hooks/useLocalSpeech';
import { usePlaceAddress } from '../hooks/usePlaceAddress';
import { getLanguageLabel } from '../languages';
import { DIRECTIONS_REQUESTS, findLocalLanguage } from '../localLanguage';

const NAME_FONT_SIZES = { minimum: 26, maximum: 48 };
/** The width of the card's text on a small phone, in points, over the width of a wide letter in ems. */
const LINE_CAPACITY = 380;
const NAME_LINE_COUNT = 3;
/** Scripts whose lines break without spaces. */
const UNSPACED_SCRIPTS: Script[] = [
  'Thai',
  'Laoo',
  'Khmr',
  'Mymr',
  'Hani',
  'Jpan',
];

/** The largest size at which the longest word fits on a line, and the whole name on a few. */
function computeNameFontSize(name: string): number {
  const words = UNSPACED_SCRIPTS.includes(detectScript(name))
    ? []
    : name.split(/[\s\-–]/);
  const lineLength = Math.max(
    name.length / NAME_LINE_COUNT,
    ...words.map(word => word.length),
  );
  return Math.round(
    Math.max(
      NAME_FONT_SIZES.minimum,
      Math.min(NAME_FONT_SIZES.maximum, LINE_CAPACITY / lineLength),
    ),
  );
}

/** The local name and address, large enough for a driver to read, with their meaning for the user beneath. */
export function LocalCard({ place }: { place: PlaceDetail }): ReactElement {
  const { t } = useTranslation(['place', 'common']);
  const styles = useStyles();
  const language = useLanguage();
  const { copyText } = useSystemActions();
  const displayName = useDisplayName(place);
  const addressName = usePlaceAddress(place);
  const { address } = place;
  const localAddress = formatLocalAddress(address, place.countryCode);

  const localLanguage = findLocalLanguage(place.countryCode, [
    address.locality,
    address.street,
    place,
  ]);
  const request = DIRECTIONS_REQUESTS[localLanguage ?? ''];
  // A sign in English often has a spelling in the local script, which a driver reads more easily.
  const name =
    (localLanguage && findTranslation(place.names, localLanguage)) ??
    place.nameLocal ??
    getCategoryLabel(place.category, localLanguage ?? 'en');
  const { hasVoice, isSpeaking, toggleSpeech } = useLocalSpeech(
    [request, `${name}.`, localAddress].filter(Boolean).join(' '),
    localLanguage,
  );
  const fontSize = computeNameFontSize(name);
  const readableName = [displayName.primary, displayName.secondary].find(
    candidate => candidate && candidate !== name,
  );
  const meaning = [
    request && localLanguage !== language && t('showLocal.request'),
    readableName,
    addressName?.secondary && addressName.primary,
  ].filter(Boolean);

  return (
    <>
      <ScreenScroll>
        <View style={styles.card}>
          <CategoryIcon category={place.category} size={56} />
          {request && (
            <NameText variant="title" color="inversePrimary" isCentered>
              {request}
            </NameText>
          )}
          <NameText
            role="heading"
            variant="display"
            color="onInverseSurface"
            isCentered
            maxFontSizeMultiplier={1}
            style={{ fontSize, lineHeight: fontSize * 1.25 }}
          >
            {name}
          </NameText>
          {localAddress && (
            <NameText
              color="onInverseSurface"
              isCentered
              style={styles.address}
            >
              {localAddress}
            </NameText>
          )}
        </View>
        {meaning.length > 0 && (
          <AppText color="onSurfaceVariant" isCentered>
            {meaning.join('\n')}
          </AppText>
        )}
      </ScreenScroll>
      <View style={styles.footer}>
        {localLanguage && hasVoice === false && (
          <AppText variant="caption" color="onSurfaceVariant" isCentered>
            {t('showLocal.noVoice', {
              language: getLanguageLabel(localLanguage, language),
            })}
          </AppText>
        )}
        <View style={styles.actions}>
          {hasVoice && (
            <Button
              icon={isSpeaking ? 'stop' : 'volume-high'}
              label={t(isSpeaking ? 'showLocal.stop' : 'showLocal.speak')}
              onPress={toggleSpeech}
              style={styles.action}
            />
          )}
          <Button
            variant="secondary"
            icon="copy-outline"
            label={t('common:copy')}
            onPress={() =>
              copyText([name, localAddress].filter(Boolean).join('\n'))
            }
            style={styles.action}
          />
        </View>
      </View>
    </>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  card: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.xl,
    borderRadius: radius.sheet,
    backgroundColor: colors.inverseSurface,
  },
  address: { fontSize: 24, lineHeight: 32 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
}));
