import { useTranslation } from 'react-i18next';
import { zRulebookReport } from '../../api/generated/zod.gen.js';
import { useReportRulebook } from '../../state/rulebooks/mutations.js';
import { useServices } from '../../state/runtime.js';
import { useOpenWebPage } from '../../state/useOpenWebPage.js';
import { ListRow } from '../ui/ListRow.jsx';
import { OptionSheet } from '../ui/OptionSheet.jsx';
import { useSheet } from '../ui/useSheet.js';

const REPORT_REASONS = zRulebookReport.shape.reason.options;

/** Shows where the server found a rulebook, and reports a wrong one. */
export function FoundRulebookActions({ rulebook }) {
  const { t } = useTranslation();
  const { toast } = useServices();
  const openWebPage = useOpenWebPage();
  const reportSheet = useSheet();
  const report = useReportRulebook(rulebook);

  function sendReport(reason) {
    report.mutate(reason, { onSuccess: () => toast.show({ message: t('rulebooks.report.sent') }) });
  }

  return (
    <>
      <ListRow
        icon="open-outline"
        title={t('rulebooks.openSource')}
        subtitle={new URL(rulebook.sourceUrl).hostname}
        onPress={() => openWebPage(rulebook.sourceUrl)}
      />
      <ListRow icon="flag-outline" title={t('rulebooks.report.title')} onPress={reportSheet.open} />
      <OptionSheet
        {...reportSheet.props}
        title={t('rulebooks.report.title')}
        options={REPORT_REASONS.map((value) => ({
          value,
          label: t(`rulebooks.report.reasons.${value}`),
        }))}
        onChange={sendReport}
      />
    </>
  );
}
