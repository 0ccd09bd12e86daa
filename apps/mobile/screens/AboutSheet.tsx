import type { ReactElement } from 'react';
import { DataNotices } from '../components/about/DataNotices';
import { Sheet } from '../components/sheet/Sheet';
import { SheetBody } from '../components/sheet/SheetBody';

export function AboutSheet(): ReactElement {
  return (
    <Sheet title="About">
      <SheetBody>
        <DataNotices />
      </SheetBody>
    </Sheet>
  );
}
