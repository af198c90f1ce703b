import { AUDIENCES, type Audience } from '@okolo/map-core/pages';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PageOwner } from '../../../api/pages';
import { Banner, Chip, ChipRow, EmptyState } from '../../../components/common';
import { ScreenScroll } from '../../../components/layout';
import { AUDIENCE_ICONS, PageBlocks } from '../../../components/page';

export function PagePreview({ owner }: { owner: PageOwner }): ReactElement {
  const { t } = useTranslation('people');
  const [audience, setAudience] = useState<Audience>('everyone');
  return (
    <>
      <ChipRow>
        {AUDIENCES.map(value => (
          <Chip
            key={value}
            label={t(`audiences.${value}`)}
            isSelected={value === audience}
            onPress={() => setAudience(value)}
          />
        ))}
      </ChipRow>
      <ScreenScroll>
        <Banner
          icon={AUDIENCE_ICONS[audience]}
          message={t(`builder.previewAs.${audience}`)}
        />
        <PageBlocks
          owner={owner}
          previewAudience={audience}
          emptyContent={
            <EmptyState
              icon="eye-off-outline"
              accent="slate"
              title={t('builder.emptyPreview')}
            />
          }
        />
      </ScreenScroll>
    </>
  );
}
