import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { spacing } from '@/constants/theme';
import { useDependencies } from '@/hooks/useSession';
import { DevApi } from '../devApi';
import { FakeTablets } from './fakeTablets';

const TABLET_KINDS = ['remarkable', 'supernote'] as const;
const DEFAULT_TEXT = 'Sat by the window for ten minutes and did nothing. I felt calm afterwards.';

export function SourcesMenuSection(): ReactNode {
  const { apiUrl, clock } = useDependencies();
  const tablets = useMemo(() => new FakeTablets(new DevApi(apiUrl)), [apiUrl]);
  const [kind, setKind] = useState<(typeof TABLET_KINDS)[number]>('remarkable');
  const [text, setText] = useState(DEFAULT_TEXT);
  const [login, setLogin] = useState<Record<string, string>>({});
  const [outcome, setOutcome] = useState('');

  useEffect(() => {
    tablets.getLogins().then(
      (logins) => setLogin(logins[kind]),
      (error: Error) => setOutcome(error.message),
    );
  }, [tablets, kind]);

  const writePage = (edit?: { pageNumber: number; mode: 'append' | 'replace' }): Promise<void> =>
    tablets.writePage(kind, { text, writtenAt: clock.getCurrentTime(), ...edit });
  const actions: Record<string, () => Promise<void>> = {
    'Write a new page': () => writePage(),
    'Append to page 1': () => writePage({ pageNumber: 1, mode: 'append' }),
    'Erase and reuse page 1': () => writePage({ pageNumber: 1, mode: 'replace' }),
    'Revoke access': () => tablets.revokeCredentials(kind),
    'Start an outage': () => tablets.setBehavior(kind, { status: 503 }),
    'End the outage': () => tablets.setBehavior(kind, {}),
  };

  function runAction(label: string, action: () => Promise<void>): void {
    setOutcome('');
    action().then(
      () => setOutcome(`${label}: done. Use Sync now to see the result.`),
      (error: Error) => setOutcome(error.message),
    );
  }

  return (
    <Section title="Fake tablets">
      <View role="radiogroup" aria-label="Tablet" style={styles.chips}>
        {TABLET_KINDS.map((option) => (
          <Chip
            key={option}
            label={option}
            isSelected={option === kind}
            onPress={() => setKind(option)}
          />
        ))}
      </View>
      {Object.entries(login).map(([name, value]) => (
        <Text key={name} variant="bodySmall" color="textSecondary" selectable>
          {name}: {value}
        </Text>
      ))}
      <TextField
        label="Text to write"
        defaultValue={DEFAULT_TEXT}
        onChangeText={setText}
        multiline
      />
      <View style={styles.chips}>
        {Object.entries(actions).map(([label, action]) => (
          <Chip key={label} label={label} onPress={() => runAction(label, action)} />
        ))}
      </View>
      <Text variant="bodySmall" color="accent" aria-live="polite">
        {outcome}
      </Text>
    </Section>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
