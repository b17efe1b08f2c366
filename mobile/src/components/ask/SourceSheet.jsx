import { useTranslation } from 'react-i18next';
import { Sheet } from '../ui/Sheet.jsx';
import { formatSourceLocation } from './formatCitation.js';
import { SourceViewer } from './SourceViewer.jsx';

export function SourceSheet({ source, ...sheetProps }) {
  const { t } = useTranslation();
  return (
    <Sheet
      title={source.rulebookTitle}
      subtitle={formatSourceLocation(t, source)}
      isFullHeight
      {...sheetProps}
    >
      <SourceViewer source={source} />
    </Sheet>
  );
}
