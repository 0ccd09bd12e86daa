import type { ReactElement } from 'react';
import { CrashBoundary } from '../components/crash/CrashBoundary';
import { CrashSheet } from '../components/crash/CrashSheet';
import { useOverlays, type OpenSheet } from '../context/overlays';
import { AboutSheet } from './AboutSheet';
import { AddSheet } from './AddSheet';
import { DetailSheet } from './DetailSheet';
import { EditSheet } from './EditSheet';

export function SheetHost(): ReactElement | null {
  const { sheet, sheetKey } = useOverlays();
  if (!sheet) return null;
  return (
    <CrashBoundary key={sheetKey} fallback={retry => <CrashSheet onRetry={retry} />}>
      {contentOf(sheet)}
    </CrashBoundary>
  );
}

function contentOf(sheet: OpenSheet): ReactElement {
  switch (sheet.kind) {
    case 'add':
      return <AddSheet start={sheet} />;
    case 'detail':
      return <DetailSheet tripId={sheet.tripId} />;
    case 'edit':
      return <EditSheet tripId={sheet.tripId} />;
    case 'about':
      return <AboutSheet />;
  }
}
