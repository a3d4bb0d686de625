import { addEventListener, configure } from '@react-native-community/netinfo';
import { createConnectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

const NETWORK_ERROR = new TypeError('Network request failed');

function startConnectivity() {
  const fetchMock = jest.spyOn(globalThis, 'fetch').mockResolvedValue({ status: 204 });
  const connectivity = createConnectivity('https://longhand.example');
  const states = [];
  connectivity.subscribe((isOnline) => states.push(isOnline));
  return { connectivity, fetchMock, states };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('connectivity', () => {
  it('probes our server when the network changes', async () => {
    const { fetchMock, states } = startConnectivity();
    fetchMock.mockRejectedValue(NETWORK_ERROR);

    addEventListener.mock.lastCall[0]();
    await jest.advanceTimersByTimeAsync(0);

    expect(fetchMock.mock.lastCall[0]).toBe('https://longhand.example/health');
    expect(states).toEqual([true, false]);
  });

  it("turns off NetInfo's probe of a third party", () => {
    startConnectivity();

    expect(configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  });

  it('keeps probing until the server answers', async () => {
    const { connectivity, fetchMock, states } = startConnectivity();
    fetchMock.mockRejectedValueOnce(NETWORK_ERROR).mockRejectedValueOnce(NETWORK_ERROR);

    await connectivity.checkIsOnline();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(states).toEqual([true, false, true]);
    expect(fetchMock).toHaveBeenCalledTimes(3);
  });

  it('ignores a probe that fails after a later one has succeeded', async () => {
    const { connectivity, fetchMock, states } = startConnectivity();
    let rejectFirstProbe;
    fetchMock.mockReturnValueOnce(new Promise((_resolve, reject) => (rejectFirstProbe = reject)));
    const firstCheck = connectivity.checkIsOnline();
    await connectivity.checkIsOnline();

    rejectFirstProbe(NETWORK_ERROR);

    expect([await firstCheck, states]).toEqual([true, [true]]);
  });
});
