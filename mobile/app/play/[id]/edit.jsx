import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { PlayForm } from '../../../src/components/playForm/PlayForm.jsx';
import { MissingPlay } from '../../../src/components/plays/MissingPlay.jsx';
import { QueryView } from '../../../src/components/ui/QueryView.jsx';
import { Screen } from '../../../src/components/ui/Screen.jsx';
import { ScreenHeader } from '../../../src/components/ui/ScreenHeader.jsx';
import { useStoredPlayValues } from '../../../src/state/plays/formValues.js';

export default function EditPlayScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const query = useStoredPlayValues(id);
  return (
    <Screen>
      <ScreenHeader title={t('plays.form.editTitle')} />
      <QueryView query={query}>
        {(values) =>
          values ? (
            <PlayForm
              playId={id}
              initialValues={values}
              origin="stored"
              onSaved={() => router.dismissTo(`/play/${id}`)}
            />
          ) : (
            <MissingPlay />
          )
        }
      </QueryView>
    </Screen>
  );
}
