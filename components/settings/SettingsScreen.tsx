import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useSettings } from '@/hooks/useJournal';
import { useSignedInUser } from '@/hooks/useSession';
import { translate } from '@/locales';
import { getLanguageName } from '@/utils/languages';
import { SessionRows } from '../auth/SessionRows';
import { SubscriptionRow } from '../billing/SubscriptionRow';
import { Header } from '../ui/Header';
import { ListRow } from '../ui/ListRow';
import { Screen } from '../ui/Screen';
import { Section } from '../ui/Section';
import { AppLockRow } from './AppLockRow';
import { AppVersion } from './AppVersion';
import { DayStartRow } from './DayStartRow';
import { ReminderRows } from './ReminderRows';

export function SettingsScreen(): ReactNode {
  const { languages } = useSettings();
  const email = useSignedInUser()?.email;

  return (
    <Screen header={<Header title={translate('settings.title')} />}>
      <Section title={translate('settings.sections.writing')}>
        <ListRow
          icon="language-outline"
          title={translate('settings.languages.title')}
          subtitle={languages.map(getLanguageName).join(translate('settings.languages.separator'))}
          onPress={() => router.push('/settings/languages')}
        />
        <DayStartRow />
        <ReminderRows />
        <ListRow
          icon="tablet-portrait-outline"
          title={translate('settings.sources')}
          subtitle={translate('settings.sourcesDetail')}
          onPress={() => router.push('/sources')}
        />
      </Section>

      <Section title={translate('settings.sections.privacy')}>
        <AppLockRow />
        <ListRow
          icon="key-outline"
          title={translate('settings.recoveryPhrase')}
          onPress={() => router.push('/settings/recovery-phrase')}
        />
        <ListRow
          icon="download-outline"
          title={translate('settings.export')}
          onPress={() => router.push('/export')}
        />
      </Section>

      <Section title={translate('settings.sections.account')}>
        <ListRow icon="mail-outline" title={translate('settings.signedInAs')} subtitle={email} />
        <SubscriptionRow />
        <SessionRows />
        <ListRow
          icon="trash-outline"
          title={translate('settings.deleteAccount')}
          isDestructive
          onPress={() => router.push('/delete-account')}
        />
      </Section>

      <Section title={translate('settings.sections.about')}>
        <ListRow
          icon="help-buoy-outline"
          title={translate('settings.help')}
          onPress={() => router.push('/help')}
        />
        <ListRow
          icon="shield-checkmark-outline"
          title={translate('legal.privacy.title')}
          onPress={() => router.push('/privacy')}
        />
        <ListRow
          icon="document-text-outline"
          title={translate('legal.terms.title')}
          onPress={() => router.push('/terms')}
        />
      </Section>
      <AppVersion />
    </Screen>
  );
}
