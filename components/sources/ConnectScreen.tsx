import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useAccess } from '@/hooks/useJournal';
import { translate } from '@/locales';
import { hasCredentials, type SourceView } from '@/services/sources/sourceViews';
import { Header } from '../ui/Header';
import { navigateBack } from '../ui/navigateBack';
import { RemarkableForm } from './RemarkableForm';
import { SupernoteCodeForm, type PendingLogin } from './SupernoteCodeForm';
import { SupernoteLoginForm } from './SupernoteLoginForm';
import { TabletOverview } from './TabletOverview';
import { TabletRoute } from './TabletRoute';

export function ConnectScreen(): ReactNode {
  const { isEntitled } = useAccess();
  return (
    <TabletRoute>
      {(source) =>
        isEntitled && source.status !== 'unreadable' ? (
          <ConnectFlow source={source} />
        ) : (
          <TabletOverview source={source} />
        )
      }
    </TabletRoute>
  );
}

function ConnectFlow({ source }: { source: SourceView }): ReactNode {
  const { kind } = source;
  const [pendingLogin, setPendingLogin] = useState<PendingLogin | null>(null);
  const name = translate(`sources.names.${kind}`);
  const formProps = {
    header: <Header title={translate('sources.connect.title', { name })} />,
    onConnected() {
      if (hasCredentials(source) && source.notebooks.length > 0) navigateBack();
      else router.replace(`/sources/${kind}/notebooks`);
    },
  };

  if (kind === 'remarkable') return <RemarkableForm {...formProps} />;
  if (!pendingLogin) return <SupernoteLoginForm {...formProps} onCodeRequired={setPendingLogin} />;
  return <SupernoteCodeForm {...formProps} login={pendingLogin} onLoginChange={setPendingLogin} />;
}
