import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Helpline } from '@/constants/helplines';
import { spacing } from '@/constants/theme';
import { translate } from '@/locales';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { createPhoneUrl } from './phoneUrl';

interface Props {
  helpline: Helpline;
  onOpenUrl: (url: string) => void;
}

export function HelplineCard({ helpline, onOpenUrl }: Props): ReactNode {
  const { countryCode, name, number, acceptsTexts } = helpline;
  return (
    <Card variant="accent" style={styles.card}>
      <Text variant="label">{translate(`help.countries.${countryCode}`)}</Text>
      <Text variant="heading">{name}</Text>
      <Text color="textSecondary" style={styles.availability}>
        {translate('help.availability')}
      </Text>
      <Button
        label={translate('help.call', { number })}
        icon="call-outline"
        onPress={() => onOpenUrl(createPhoneUrl('tel', number))}
      />
      {acceptsTexts && (
        <Button
          label={translate('help.text', { number })}
          icon="chatbubble-outline"
          variant="outline"
          onPress={() => onOpenUrl(createPhoneUrl('sms', number))}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  availability: { marginBottom: spacing.sm },
});
