import { useTranslation } from 'react-i18next';
import { describeError } from '../../i18n/describeError.js';
import { useIsOnline } from '../../state/queries.js';
import { Notice } from './Notice.jsx';

/** Says that the device is offline or that `query` failed, above content that still works. */
export function QueryNotice({ query, offlineMessage, ...noticeProps }) {
  const { t } = useTranslation();
  if (!useIsOnline()) {
    return (
      <Notice
        icon="cloud-offline-outline"
        title={t('common.offline.title')}
        message={offlineMessage}
        {...noticeProps}
      />
    );
  }
  if (!query.isError) return null;
  return (
    <Notice
      icon="alert-circle-outline"
      tone="danger"
      title={t('common.loadFailed')}
      message={describeError(t, query.error)}
      action={{ label: t('common.retry'), onPress: () => query.refetch() }}
      {...noticeProps}
    />
  );
}
