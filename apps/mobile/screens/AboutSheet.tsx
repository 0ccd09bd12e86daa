import type { ReactElement } from 'react';
import { DataNotices } from '../components/about/DataNotices';
import { Libraries } from '../components/about/Libraries';
import { ReportsToggle } from '../components/about/ReportsToggle';
import { Section } from '../components/about/Section';
import { Sheet } from '../components/sheet/Sheet';
import { SheetBody } from '../components/sheet/SheetBody';
import { AppText } from '../components/ui/AppText';
import { t } from '../constants/language';
import { APP_VERSION } from '../constants/version';

export function AboutSheet(): ReactElement {
  return (
    <Sheet title={t('about.title')} overline={t('common.appVersion', { version: APP_VERSION })}>
      <SheetBody>
        <Section title={t('about.privacy')}>
          <AppText>{t('about.privacyText')}</AppText>
          <ReportsToggle />
        </Section>
        <DataNotices />
        <Libraries />
      </SheetBody>
    </Sheet>
  );
}
