import { configure } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { AppProviders } from '@/components/shell/AppProviders';
import { TestPhone } from '../TestPhone';

configure({ asyncUtilTimeout: 30_000 });
// expo-router's test utilities install Reanimated's stock mock, which lacks this hook.
jest.requireMock('react-native-reanimated').useReducedMotion = () => true;

// The app updates from real I/O at any moment, which no `act` scope can enclose.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

export async function createSignedOutPhone() {
  const { fetch, getSharedServer } = globalThis.hostEnvironment;
  const phone = new TestPhone((await getSharedServer()).url, fetch);
  await phone.devApi.resetStandIns();
  return phone;
}

export async function createPhone(status) {
  const phone = await createSignedOutPhone();
  await phone.createAccount(status);
  return phone;
}

/** Closes the phone's own session, and launches the whole app on what the phone has stored. */
export async function renderApp(phone, initialUrl = '/') {
  await phone.close();
  renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => (
      <AppProviders dependencies={phone.dependencies}>{children}</AppProviders>
    ),
  });
  // `renderRouter` installs fake timers, but the app talks to a real server.
  jest.useRealTimers();
}
