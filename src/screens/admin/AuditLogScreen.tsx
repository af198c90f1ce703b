import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAuditLog, type AuditEntry } from '../../api/admin';
import { ListRow, PagedList } from '../../components/common';
import { Screen } from '../../components/layout';
import { PersonAvatar } from '../../components/social';
import { useFormatters } from '../../hooks/useFormatters';

function AuditRow({ entry }: { entry: AuditEntry }): ReactElement {
  const { t } = useTranslation('admin');
  const { formatDate, formatTime } = useFormatters();
  const { actor, affectedPerson, note, createdAt } = entry;
  // The log is open to new actions and targets, and an older app still shows their entries.
  const action = t(`audit.actions.${entry.action}`, {
    defaultValue: t('audit.otherAction'),
  });
  const target = t(`targets.${entry.targetKind}`, {
    defaultValue: t('audit.otherTarget'),
  });
  const byline = `${actor?.displayName ?? t('audit.noActor')} · ${formatDate(createdAt)}, ${formatTime(createdAt)}`;
  return (
    <ListRow
      icon="terminal-outline"
      leading={actor && <PersonAvatar person={actor} size={40} />}
      title={
        affectedPerson
          ? `${target} (@${affectedPerson.username}): ${action}`
          : `${target}: ${action}`
      }
      subtitle={note ? `${byline}\n${note}` : byline}
    />
  );
}

export function AuditLogScreen(): ReactElement {
  const { t } = useTranslation('admin');
  const query = useAuditLog();
  return (
    <Screen title={t('audit.title')}>
      <PagedList
        query={query}
        getKey={entry => entry.id}
        renderItem={entry => <AuditRow entry={entry} />}
        emptyState={{
          icon: 'receipt-outline',
          accent: 'slate',
          title: t('audit.empty'),
          message: t('audit.description'),
        }}
      />
    </Screen>
  );
}
