import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { addRulebookFile, useAddRulebookLink } from '../../state/rulebooks/mutations.js';
import { useRuntime } from '../../state/runtime.js';
import { Button } from '../ui/Button.jsx';
import { Sheet } from '../ui/Sheet.jsx';
import { SingleFieldForm } from '../ui/SingleFieldForm.jsx';
import { Text } from '../ui/Text.jsx';
import { zRulebookLinkRequest } from '../../api/generated/zod.gen.js';

const addMissingScheme = (link) => (link.includes('://') ? link : `https://${link}`);

const linkSchema = z
  .string()
  .trim()
  .transform(addMissingScheme)
  .refine((url) => zRulebookLinkRequest.safeParse({ url }).success, 'rulebooks.add.invalidLink');

export function AddRulebookSheet({ gameId, isOpen, onClose }) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const addLink = useAddRulebookLink(gameId);

  function chooseFile() {
    onClose();
    addRulebookFile(runtime, gameId).catch(runtime.showError);
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('rulebooks.add.title')}>
      <Text color="textSecondary">{t('rulebooks.add.message')}</Text>
      <Button label={t('rulebooks.add.file')} icon="document-outline" onPress={chooseFile} />
      <SingleFieldForm
        label={t('rulebooks.add.linkLabel')}
        placeholder="https://"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        schema={linkSchema}
        onSubmit={(url) => addLink.mutateAsync({ url }).then(onClose)}
        button={{ label: t('rulebooks.add.link'), icon: 'link', variant: 'secondary' }}
      />
    </Sheet>
  );
}
