import { act, renderRouter, screen } from 'expo-router/testing-library';
import { useLocalSearchParams } from 'expo-router';
import { Linking, Text } from 'react-native';
import * as nativeIntent from '@/app/+native-intent';

const TOKEN = `-${'aZ9'.repeat(13)}_-_`;
const SIGN_IN_URLS = [
  `longhand://auth/open#token=${TOKEN}`,
  `longhand:///auth/open#token=${TOKEN}`,
  `longhand://auth/open?token=${TOKEN}`,
  `https://longhand.example.com/auth/open#token=${TOKEN}`,
  `https://example.com/longhand/auth/open?utm_source=mail#token=${TOKEN}`,
];
const ROUTES = {
  '+native-intent': nativeIntent,
  index: () => <Text>home</Text>,
  week: () => <Text>week</Text>,
  'auth/open': function TokenText() {
    return <Text>token {useLocalSearchParams().token}</Text>;
  },
};

/** Launches the real router with `initialUrl`, and returns a function that delivers a later URL. */
function launchRouter(initialUrl) {
  const expoLinking = jest.requireMock('expo-linking');
  expoLinking.getLinkingURL = () => initialUrl;
  expoLinking.addEventListener = jest.fn();
  Linking.getInitialURL = async () => initialUrl;
  renderRouter(ROUTES, { initialUrl: null });
  return (url) => act(() => expoLinking.addEventListener.mock.lastCall[1]({ url }));
}

describe('rewriteSignInLink', () => {
  it.each(SIGN_IN_URLS)('passes the token of %s to the route on a cold start', async (url) => {
    launchRouter(url);

    expect(await screen.findByText(`token ${TOKEN}`)).toBeOnTheScreen();
  });

  it.each(SIGN_IN_URLS)('passes the token of %s to the route on a warm start', async (url) => {
    const openUrl = launchRouter(null);
    await screen.findByText('home');

    await openUrl(url);

    expect(await screen.findByText(`token ${TOKEN}`)).toBeOnTheScreen();
  });

  it('leaves another link unchanged', async () => {
    launchRouter('longhand://week?from=/auth/open');

    expect(await screen.findByText('week')).toBeOnTheScreen();
  });
});
