import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Exchange } from '../../src/components/ask/Exchange.jsx';
import { GameRow } from '../../src/components/games/GameRow.jsx';
import { EmptyState } from '../../src/components/ui/EmptyState.jsx';
import { QueryView } from '../../src/components/ui/QueryView.jsx';
import { Screen } from '../../src/components/ui/Screen.jsx';
import { ScreenHeader } from '../../src/components/ui/ScreenHeader.jsx';
import { ScrollBody } from '../../src/components/ui/ScrollBody.jsx';
import { useFormatters } from '../../src/i18n/useFormatters.js';
import { useLiveQuestion, useStoredQuestion } from '../../src/state/ask/history.js';

function QuestionDetail({ storedQuestion }) {
  const { formatDate } = useFormatters();
  const question = useLiveQuestion(storedQuestion);
  return (
    <ScrollBody>
      <GameRow game={storedQuestion.game} subtitle={formatDate(question.createdAt, 'full')} />
      <Exchange question={question} game={storedQuestion.game} />
    </ScrollBody>
  );
}

export default function QuestionScreen() {
  const { t } = useTranslation();
  const query = useStoredQuestion(useLocalSearchParams().id);
  return (
    <Screen>
      <ScreenHeader title={t('ask.history.question')} />
      <QueryView query={query}>
        {(question) =>
          question ? (
            <QuestionDetail storedQuestion={question} />
          ) : (
            <EmptyState icon="trash-outline" title={t('ask.history.deleted')} />
          )
        }
      </QueryView>
    </Screen>
  );
}
