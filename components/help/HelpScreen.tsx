import { useMutation } from '@tanstack/react-query';
import { openURL } from 'expo-linking';
import { useLocales } from 'expo-localization';
import type { ReactNode } from 'react';
import { HELPLINE_DIRECTORY_URL, HELPLINES } from '@/constants/helplines';
import { useAppPhase } from '@/hooks/useAppPhase';
import { translate } from '@/locales';
import { Button } from '../ui/Button';
import { leavePublicRoute } from '../shell/initialRoute';
import { Header } from '../ui/Header';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { Section } from '../ui/Section';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { HelplineCard } from './HelplineCard';
import { createPhoneUrl } from './phoneUrl';

/** Uses no journal, session or network, so it opens in every phase of the app. */
export function HelpScreen(): ReactNode {
  const phase = useAppPhase();
  const [{ regionCode }] = useLocales();
  const localHelpline = HELPLINES.find(({ countryCode }) => countryCode === regionCode);
  const link = useMutation({ mutationFn: (url: string) => openURL(url) });

  return (
    <Screen
      header={<Header title={translate('help.title')} onBack={() => leavePublicRoute(phase)} />}
    >
      <Text variant="title" role="heading">
        {translate('help.heading')}
      </Text>
      <Text color="textSecondary">{translate('help.message')}</Text>
      {localHelpline && <HelplineCard helpline={localHelpline} onOpenUrl={link.mutate} />}
      <Notice
        icon="medkit-outline"
        title={translate('help.emergency.title')}
        message={translate(
          localHelpline ? 'help.emergency.localMessage' : 'help.emergency.message',
        )}
      >
        {localHelpline && (
          <Button
            label={translate('help.call', { number: localHelpline.emergencyNumber })}
            variant="outline"
            isCompact
            onPress={() => link.mutate(createPhoneUrl('tel', localHelpline.emergencyNumber))}
          />
        )}
      </Notice>
      <Text variant="bodySmall" color="textSecondary">
        {translate('help.privacy')}
      </Text>
      <Section title={translate(localHelpline ? 'help.otherHelplines' : 'help.helplines')}>
        <ListRow
          title={translate('help.directory.title')}
          subtitle={translate('help.directory.message')}
          trailing={<Icon name="open-outline" size={19} />}
          onPress={() => link.mutate(HELPLINE_DIRECTORY_URL)}
        />
        {HELPLINES.filter((helpline) => helpline !== localHelpline).map(
          ({ countryCode, name, number }) => (
            <ListRow
              key={countryCode}
              title={translate(`help.countries.${countryCode}`)}
              subtitle={translate('help.helplineDetails', { name, number })}
              trailing={<Icon name="call-outline" size={19} />}
              onPress={() => link.mutate(createPhoneUrl('tel', number))}
            />
          ),
        )}
      </Section>
      <Sheet isOpen={link.isError} title={translate('help.linkFailed.title')} onClose={link.reset}>
        <Text color="textSecondary">{translate('help.linkFailed.message')}</Text>
      </Sheet>
    </Screen>
  );
}
