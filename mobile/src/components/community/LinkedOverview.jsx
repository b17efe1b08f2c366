import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters.js';
import { COMMUNITY_RECORD_TYPES } from '../../lib/community.js';
import { useStartCommunitySync, useUnlinkAccount } from '../../state/community.js';
import { BoardGameGeekCredit } from '../games/BoardGameGeekCredit.jsx';
import { Button } from '../ui/Button.jsx';
import { ConfirmSheet } from '../ui/ConfirmSheet.jsx';
import { ListRow } from '../ui/ListRow.jsx';
import { QueryNotice } from '../ui/QueryNotice.jsx';
import { RowCard } from '../ui/RowCard.jsx';
import { ScrollBody } from '../ui/ScrollBody.jsx';
import { StatCard } from '../ui/StatCard.jsx';
import { useSheet } from '../ui/useSheet.js';
import { LinkNotices } from './LinkNotices.jsx';
import { LinkStatusCard } from './LinkStatusCard.jsx';
import { PasswordSheet } from './PasswordSheet.jsx';
import { RejectionList } from './RejectionList.jsx';
import { ReviewCard } from './ReviewCard.jsx';

/** A linked `account`, as `query` last returned it, with Sync now and Unlink. */
export function LinkedOverview({ account, query }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const startSync = useStartCommunitySync();
  const unlinkAccount = useUnlinkAccount();
  const passwordSheet = useSheet();
  const unlinkSheet = useSheet();
  const { username, progress, reviews, syncedCounts, rejections, rejectionCount } = account;
  const stats = COMMUNITY_RECORD_TYPES.map((type) => ({
    value: formatNumber(syncedCounts[type] ?? 0),
    label: t(`community.type.${type}`),
  }));

  return (
    <ScrollBody
      footer={
        <Button
          icon="sync"
          label={t('community.syncNow')}
          variant={reviews.length > 0 ? 'secondary' : 'primary'}
          disabled={Boolean(progress)}
          isLoading={startSync.isPending}
          onPress={() => startSync.mutate()}
        />
      }
    >
      <QueryNotice query={query} offlineMessage={t('community.offlineMessage')} />
      <LinkStatusCard account={account} />
      {reviews.map((review) => (
        <ReviewCard key={review.id} review={review} onPasswordRequired={passwordSheet.open} />
      ))}
      <LinkNotices account={account} onEnterPassword={passwordSheet.open} />
      {Object.keys(syncedCounts).length > 0 && <StatCard stats={stats} />}
      {rejectionCount > 0 && <RejectionList rejections={rejections} totalCount={rejectionCount} />}
      <RowCard>
        <ListRow
          isDestructive
          icon="unlink-outline"
          title={t('community.unlink.action')}
          onPress={unlinkSheet.open}
        />
      </RowCard>
      <BoardGameGeekCredit />
      <PasswordSheet username={username} {...passwordSheet.props} />
      <ConfirmSheet
        isDestructive
        title={t('community.unlink.title', { username })}
        message={t('community.unlink.message')}
        confirmLabel={t('community.unlink.confirm')}
        isLoading={unlinkAccount.isPending}
        onConfirm={unlinkAccount.mutate}
        {...unlinkSheet.props}
      />
    </ScrollBody>
  );
}
