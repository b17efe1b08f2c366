import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters.js';
import { joinDetails } from '../../lib/text.js';
import { spacing } from '../../theme/index.js';
import { RecordSection } from '../backup/RecordSection.jsx';
import { Notice } from '../ui/Notice.jsx';
import { Text } from '../ui/Text.jsx';

function RejectionNotice({ rejection }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { type, id, gameName, playedAt, reason, message } = rejection;
  const isStoredPlay = type === 'play' && reason !== 'notImported';
  return (
    <Notice
      icon="alert-circle-outline"
      tone="warning"
      title={gameName}
      message={t(`community.reason.${reason}`, { message })}
      action={
        isStoredPlay && {
          label: t('community.rejections.openPlay'),
          onPress: () => router.navigate(`/play/${id}`),
        }
      }
    >
      <Text variant="caption" color="textSecondary">
        {joinDetails([t(`sync.type.${type}`), playedAt && formatDate(playedAt)])}
      </Text>
    </Notice>
  );
}

/** Names the first `rejections` of the `totalCount` records that could not be synced. */
export function RejectionList({ rejections, totalCount }) {
  const { t } = useTranslation();
  return (
    <RecordSection
      title={t('community.rejections.title')}
      records={rejections}
      totalCount={totalCount}
      renderRecord={(rejection) => <RejectionNotice rejection={rejection} />}
      gap={spacing.sm}
    />
  );
}
