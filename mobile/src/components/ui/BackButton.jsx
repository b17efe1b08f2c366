import { useTranslation } from 'react-i18next';
import { useIsInDetailPane } from '../panes/paneContexts.js';
import { IconButton } from './IconButton.jsx';
import { navigateBack } from './navigateBack.js';

/** Leaves the route. The detail pane is not a route, so it has no back button. */
export function BackButton({ onPress = navigateBack }) {
  const { t } = useTranslation();
  const isInDetailPane = useIsInDetailPane();
  if (isInDetailPane) return null;
  return <IconButton icon="chevron-back" label={t('common.back')} onPress={onPress} />;
}
