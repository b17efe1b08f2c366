import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { MAX_RULEBOOK_TITLE_LENGTH } from '../../lib/rulebooks.js';
import { useRemoveRulebook, useRenameRulebook } from '../../state/rulebooks/mutations.js';
import { ConfirmSheet } from '../ui/ConfirmSheet.jsx';
import { ListRow } from '../ui/ListRow.jsx';
import { Sheet } from '../ui/Sheet.jsx';
import { SingleFieldForm } from '../ui/SingleFieldForm.jsx';
import { useSheet } from '../ui/useSheet.js';

const titleSchema = z.string().trim().min(1, 'rulebooks.rename.required');

/** Renames or removes a rulebook that the player added. */
export function OwnRulebookActions({ rulebook }) {
  const { t } = useTranslation();
  const renameSheet = useSheet();
  const removeSheet = useSheet();
  const renaming = useRenameRulebook(rulebook);
  const removal = useRemoveRulebook(rulebook);

  return (
    <>
      <ListRow
        icon="create-outline"
        title={t('rulebooks.rename.title')}
        onPress={renameSheet.open}
      />
      <ListRow
        icon="trash-outline"
        title={t('common.remove')}
        isDestructive
        trailing={null}
        onPress={removeSheet.open}
      />
      <Sheet {...renameSheet.props} title={t('rulebooks.rename.title')}>
        <SingleFieldForm
          label={t('rulebooks.rename.label')}
          defaultValue={rulebook.title}
          maxLength={MAX_RULEBOOK_TITLE_LENGTH}
          autoFocus
          schema={titleSchema}
          onSubmit={(title) => renaming.mutateAsync({ title }).then(renameSheet.close)}
          button={{ label: t('common.save') }}
        />
      </Sheet>
      <ConfirmSheet
        {...removeSheet.props}
        title={t('rulebooks.remove.title', { title: rulebook.title })}
        message={t('rulebooks.remove.message')}
        confirmLabel={t('common.remove')}
        isDestructive
        isLoading={removal.isPending}
        onConfirm={() => removal.mutate(undefined, { onSuccess: removeSheet.close })}
      />
    </>
  );
}
