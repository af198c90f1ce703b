import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet, TextField } from '../../../components/common';
import type { OfflineArea } from '../../../offline/storage/types';
import { useAreaCommands } from '../hooks/useAreaCommands';
import { useAreaName } from '../hooks/useAreaName';

const MAXIMUM_NAME_LENGTH = 60;

export function RenameAreaSheet({
  area,
  onClose,
}: {
  area: OfflineArea;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation(['offline', 'common']);
  const { renameArea } = useAreaCommands();
  const mapName = useAreaName({ name: area.name, customName: null }).primary;
  const [text, setText] = useState(area.customName ?? mapName);

  async function saveName(): Promise<void> {
    const name = text.trim();
    if (
      await renameArea(area.id, name === '' || name === mapName ? null : name)
    ) {
      onClose();
    }
  }

  return (
    <Sheet
      isVisible
      title={t('rename.title')}
      onClose={onClose}
      footer={<Button label={t('common:save')} onPress={saveName} />}
    >
      <TextField
        label={t('rename.label')}
        hint={t('rename.hint')}
        placeholder={mapName}
        value={text}
        maxLength={MAXIMUM_NAME_LENGTH}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onChangeText={setText}
        onSubmitEditing={saveName}
      />
    </Sheet>
  );
}
