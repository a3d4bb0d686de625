import { openURL } from 'expo-linking';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '@/constants/theme';
import { translate } from '@/locales';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { CodeField } from '../ui/CodeField';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { ConnectForm, type ConnectStepProps } from './ConnectForm';
import { useCodeSubmission } from './useCodeSubmission';

const PAIRING_URL = 'https://my.remarkable.com/device/browser/connect';
const STEP_NAMES = ['getCode', 'enterCode'] as const;

export function RemarkableForm({ header, onConnected }: ConnectStepProps): ReactNode {
  const submission = useCodeSubmission('remarkable', { step: 'pair' }, onConnected);
  const [hasLinkFailed, setHasLinkFailed] = useState(false);
  return (
    <ConnectForm
      header={header}
      headline={translate('sources.connect.remarkable.headline')}
      submitLabel={translate('sources.actions.connect')}
      isPending={submission.isPending}
      onSubmit={submission.submitCode}
    >
      <Card style={styles.steps}>
        {STEP_NAMES.map((name, index) => (
          <View key={name} accessible style={styles.step}>
            <View style={styles.stepNumber}>
              <Text variant="bodySmall" color="accent" isStrong>
                {index + 1}
              </Text>
            </View>
            <Text style={styles.stepText}>{translate(`sources.connect.remarkable.${name}`)}</Text>
          </View>
        ))}
        <Button
          label={translate('sources.connect.remarkable.link')}
          icon="open-outline"
          variant="outline"
          isCompact
          onPress={() => void openURL(PAIRING_URL).catch(() => setHasLinkFailed(true))}
        />
      </Card>
      {hasLinkFailed && (
        <Notice
          message={translate('sources.connect.remarkable.linkFailed', { url: PAIRING_URL })}
        />
      )}
      <CodeField {...submission.fieldProps} autoCapitalize="none" />
      <Text variant="caption" color="textTertiary">
        {translate('sources.connect.remarkable.footnote')}
      </Text>
    </ConnectForm>
  );
}

const styles = StyleSheet.create({
  steps: { gap: 12 },
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: 12 },
  stepNumber: {
    minWidth: 26,
    minHeight: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.accentBorder,
    backgroundColor: colors.accentTint,
  },
  stepText: { flex: 1, paddingTop: 2 },
});
