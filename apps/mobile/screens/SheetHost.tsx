import type { ReactElement } from 'react';
import { useOverlays } from '../context/overlays';
import { AboutSheet } from './AboutSheet';
import { AddSheet } from './AddSheet';
import { DetailSheet } from './DetailSheet';
import { EditSheet } from './EditSheet';

export function SheetHost(): ReactElement | null {
  const { sheet, sheetKey } = useOverlays();
  switch (sheet?.kind) {
    case 'add':
      return <AddSheet key={sheetKey} sharedFile={sheet.sharedFile} />;
    case 'detail':
      return <DetailSheet key={sheetKey} tripId={sheet.tripId} />;
    case 'edit':
      return <EditSheet key={sheetKey} tripId={sheet.tripId} />;
    case 'about':
      return <AboutSheet key={sheetKey} />;
    case undefined:
      return null;
  }
}
