import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { describeError } from '../../i18n/describeError.js';
import { useRemoveRulebook, useRulebookUpload } from '../../state/rulebooks/mutations.js';
import { spacing } from '../../theme/index.js';
import { Notice } from '../ui/Notice.jsx';
import { ProgressBar } from '../ui/ProgressBar.jsx';

function ProgressNotice({ progress, ...noticeProps }) {
  return (
    <Notice tone="primary" {...noticeProps}>
      <ProgressBar label={noticeProps.title} progress={progress} style={styles.progress} />
    </Notice>
  );
}

function FailureNotice({ title, error, action }) {
  const { t } = useTranslation();
  return (
    <Notice
      icon="alert-circle-outline"
      tone="danger"
      title={t('rulebooks.failed', { title })}
      message={describeError(t, error)}
      action={action}
    />
  );
}

function ReadingNotice({ rulebook: { title, pageCount, processedPageCount } }) {
  const { t } = useTranslation();
  const page = Math.min(processedPageCount + 1, pageCount);
  return (
    <ProgressNotice
      icon="book-outline"
      title={pageCount > 0 ? t('rulebooks.reading', { page, pageCount }) : t('rulebooks.opening')}
      message={title}
      progress={pageCount > 0 ? processedPageCount / pageCount : 0}
    />
  );
}

function FailedRulebookNotice({ rulebook }) {
  const { t } = useTranslation();
  const removal = useRemoveRulebook(rulebook);
  return (
    <FailureNotice
      title={rulebook.title}
      error={{ code: rulebook.failure }}
      action={{
        label: t('common.remove'),
        isLoading: removal.isPending,
        onPress: () => removal.mutate(),
      }}
    />
  );
}

/** Shows a game's rulebooks that are uploading, being read, or could not be added. */
export function RulebookActivity({ gameId, rulebooks }) {
  const { t } = useTranslation();
  const upload = useRulebookUpload(gameId);
  return (
    <>
      {rulebooks
        .filter(({ status, origin }) => status === 'failed' && origin === 'player')
        .map((rulebook) => (
          <FailedRulebookNotice key={rulebook.id} rulebook={rulebook} />
        ))}
      {upload?.error && <FailureNotice title={upload.title} error={upload.error} />}
      {upload && !upload.error && (
        <ProgressNotice
          icon="cloud-upload-outline"
          title={t('rulebooks.uploading')}
          message={upload.title}
          progress={upload.progress}
        />
      )}
      {rulebooks
        .filter(({ status }) => status === 'processing')
        .map((rulebook) => (
          <ReadingNotice key={rulebook.id} rulebook={rulebook} />
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  progress: { marginTop: spacing.sm },
});
