import type { ReactElement } from 'react';
import { DataNotices } from '../components/about/DataNotices';
import { Libraries } from '../components/about/Libraries';
import { ReportsToggle } from '../components/about/ReportsToggle';
import { Section } from '../components/about/Section';
import { Sheet } from '../components/sheet/Sheet';
import { SheetBody } from '../components/sheet/SheetBody';
import { AppText } from '../components/ui/AppText';
import { APP_VERSION } from '../constants/version';

export function AboutSheet(): ReactElement {
  return (
    <Sheet title="About" overline={`Train Journey Tracker ${APP_VERSION}`}>
      <SheetBody>
        <Section title="Privacy">
          <AppText>
            There is no account and no tracking: trips and notes stay on this phone, and tickets are read but never
            stored. The server is asked about your trains, and keeps a trip only if you switch its notifications on.
          </AppText>
          <ReportsToggle />
        </Section>
        <DataNotices />
        <Libraries />
      </SheetBody>
    </Sheet>
  );
}
