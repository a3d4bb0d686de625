import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '@/constants/theme';
import { translate } from '@/locales';
import { AppError } from '@/services/errors';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { describeError } from '../ui/errorText';
import { FeatureRow } from '../ui/FeatureRow';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

const CONTENTS = [
  { name: 'pages', icon: 'document-text-outline' },
  { name: 'reflections', icon: 'sunny-outline' },
  { name: 'data', icon: 'code-slash-outline' },
] as const;

interface Props {
  isOnline: boolean;
  /** Of the previous attempt. */
  error: Error | null;
  onStart: () => void;
}

export function ExportOffer({ isOnline, error, onStart }: Props): ReactNode {
  return (
    <>
      {error ? (
        <Notice
          tone="danger"
          title={translate('account.export.failed')}
          message={
            error instanceof AppError
              ? describeError(error)
              : translate('account.export.failedMessage')
          }
        />
      ) : (
        <Card style={styles.contents}>
          {CONTENTS.map(({ name, icon }) => (
            <FeatureRow
              key={name}
              icon={icon}
              title={translate(`account.export.${name}.title`)}
              text={translate(`account.export.${name}.detail`)}
            />
          ))}
        </Card>
      )}
      {!isOnline && (
        <Notice icon="cloud-offline-outline" message={translate('account.export.offline')} />
      )}
      <Button
        label={translate(error ? 'common.tryAgain' : 'account.export.start')}
        onPress={onStart}
      />
      <Text variant="caption" color="textTertiary" isCentered>
        {translate('account.export.unencrypted')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  contents: { gap: spacing.md, paddingVertical: 20 },
});
