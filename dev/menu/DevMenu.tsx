import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { useDependencies } from '@/hooks/useSession';
import { DevApi } from '../devApi';

export function DevMenu(): ReactNode {
  const { apiUrl } = useDependencies();

  async function openLatestLink(): Promise<void> {
    const [mail] = await new DevApi(apiUrl).listMails();
    if (mail) router.push({ pathname: '/auth/open', params: { token: mail.token } });
  }

  return (
    <IconButton
      icon="mail-open-outline"
      label="Open the latest sign-in link"
      onPress={() => void openLatestLink()}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', top: '45%', right: -10 },
});
