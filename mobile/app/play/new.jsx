import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { PlayForm } from '../../src/components/playForm/PlayForm.jsx';
import { QueryView } from '../../src/components/ui/QueryView.jsx';
import { Screen } from '../../src/components/ui/Screen.jsx';
import { ScreenHeader } from '../../src/components/ui/ScreenHeader.jsx';
import { useNewPlayValues } from '../../src/state/plays/formValues.js';

export default function NewPlayScreen() {
  const { t } = useTranslation();
  const parameters = useLocalSearchParams();
  const query = useNewPlayValues(parameters);
  return (
    <Screen>
      <ScreenHeader title={t('plays.logPlay')} />
      <QueryView query={query}>
        {({ playId, values }) => (
          <PlayForm
            playId={playId}
            initialValues={values}
            origin={parameters.draft ? 'draft' : 'blank'}
            onSaved={() => router.replace(`/play/${playId}`)}
          />
        )}
      </QueryView>
    </Screen>
  );
}
