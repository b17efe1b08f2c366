import { Sheet } from '../ui/Sheet.jsx';
import { PageViewer } from './PageViewer.jsx';

export function ReaderSheet({ rulebook, ...sheetProps }) {
  return (
    <Sheet title={rulebook.title} isFullHeight {...sheetProps}>
      <PageViewer rulebookId={rulebook.id} pageCount={rulebook.pageCount} />
    </Sheet>
  );
}
