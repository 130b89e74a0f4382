import { useImportDraft } from '@/hooks/import/use-import-draft';

import { FileChooser } from './file-chooser';
import { ImportReview } from './import-review';
import { LoadingState } from '../ui/loading-state';
import { Screen } from '../ui/screen';

function ImportStep() {
  const { draft, draftKey, errorCode, isReading, isPicking, pickFile } = useImportDraft();
  if (isReading) return <LoadingState label="Reading your file…" />;
  if (draft) return <ImportReview key={draftKey} draft={draft} onPickFile={pickFile} />;
  return <FileChooser errorCode={errorCode} isPicking={isPicking} onPickFile={pickFile} />;
}

export function ImportScreen() {
  return (
    <Screen>
      <ImportStep />
    </Screen>
  );
}
