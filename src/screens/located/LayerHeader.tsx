import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SheetTitle } from '../map/components/SheetTitle';
import { Chip, ChipRow, IconButton } from '../../components/common';

interface LayerHeaderProps {
  title: string;
  /** The search of the layer's list screen, which also applies to the pins. */
  searchText: string;
  onClearSearch(): void;
  onOpenSearch(): void;
  /** Filter chips. */
  children: ReactNode;
}

export function LayerHeader({
  title,
  searchText,
  onClearSearch,
  onOpenSearch,
  children,
}: LayerHeaderProps): ReactElement {
  const { t } = useTranslation('market');
  return (
    <>
      <SheetTitle title={title}>
        <IconButton
          icon="search"
          variant="filled"
          label={t('searchIn', { title })}
          onPress={onOpenSearch}
        />
      </SheetTitle>
      <ChipRow>
        {searchText ? (
          <Chip
            label={searchText}
            icon="search"
            trailingIcon="close"
            isSelected
            onPress={onClearSearch}
          />
        ) : null}
        {children}
      </ChipRow>
    </>
  );
}
