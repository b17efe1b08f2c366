import { useTranslation } from 'react-i18next';
import { listPreferredRulebooks, listActiveRulebooks } from '../../lib/rulebooks.js';
import { useExcludedRulebookIds } from '../../state/rulebooks/preferences.js';
import { useRulebookList } from '../../state/rulebooks/rulebookList.js';
import { ReaderSheet } from '../rulebooks/ReaderSheet.jsx';
import { Notice } from '../ui/Notice.jsx';
import { useSheet } from '../ui/useSheet.js';
import { useAskActions } from './useAskActions.js';

function NotFoundNotice({ title, question: { gameId, searchedPageCount } }) {
  const { t, i18n } = useTranslation();
  const reader = useSheet();
  const rulebooks = useRulebookList(gameId).data?.items ?? [];
  const activeRulebooks = listActiveRulebooks(rulebooks, useExcludedRulebookIds(gameId));
  const [rulebook] = listPreferredRulebooks(activeRulebooks, i18n.language);
  return (
    <Notice
      icon="help-circle-outline"
      title={title}
      message={t('ask.notFound.message', { count: searchedPageCount })}
      action={rulebook && { label: t('ask.notFound.browse'), onPress: reader.open }}
    >
      {rulebook && <ReaderSheet {...reader.props} rulebook={rulebook} />}
    </Notice>
  );
}

function PartialNotice({ title, question: { uncoveredText } }) {
  const { t } = useTranslation();
  const message = uncoveredText
    ? t('ask.partial.uncovered', { text: uncoveredText })
    : t('ask.partial.closest');
  return <Notice icon="contrast-outline" tone="warning" title={title} message={message} />;
}

function ConflictNotice({ title }) {
  const { t } = useTranslation();
  return (
    <Notice icon="git-compare-outline" tone="warning" title={title} message={t('ask.conflict')} />
  );
}

function FailureNotice({ title, question }) {
  const { t } = useTranslation();
  const { retryQuestion } = useAskActions();
  return (
    <Notice
      icon="alert-circle-outline"
      tone="danger"
      title={title}
      message={t('ask.failure')}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: () => retryQuestion(question) }}
    />
  );
}

const NOTICES_BY_STATUS = {
  notFound: NotFoundNotice,
  partial: PartialNotice,
  conflicting: ConflictNotice,
  failed: FailureNotice,
};

/** Explains every outcome other than a plain answer. */
export function StatusNotice({ question }) {
  const { t } = useTranslation();
  const OutcomeNotice = NOTICES_BY_STATUS[question.status];
  if (!OutcomeNotice) return null;
  return <OutcomeNotice title={t(`ask.status.${question.status}`)} question={question} />;
}
