import { openSocket } from "../../src/api/socket";
import { addUser, createSession } from "../support/api/auth";
import { disconnectSockets, socketState } from "../support/fakeSocket";

function issueToken() {
  return Promise.resolve(createSession(addUser()).accessToken);
}

async function openTestSocket(providerOverrides = {}) {
  const connection = openSocket({
    getAccessToken: issueToken,
    refreshAccessToken: issueToken,
    ...providerOverrides,
  });
  await jest.advanceTimersByTimeAsync(0);
  return connection;
}

beforeEach(() => {
  jest.useFakeTimers();
  // The upper bound of the jitter.
  jest.spyOn(Math, "random").mockReturnValue(1);
});

afterEach(() => Math.random.mockRestore());

describe("openSocket", () => {
  it("uses the WebSocket transport only", async () => {
    const { socket } = await openTestSocket();
    expect(socket.options.transports).toEqual(["websocket"]);
  });

  it("reconnects with a new token after the server disconnects it", async () => {
    const { socket } = await openTestSocket();
    disconnectSockets();
    await jest.advanceTimersByTimeAsync(1000);
    expect(socket.connected).toBe(true);
    expect(new Set(socketState.handshakeTokens).size).toBe(2);
  });

  it("refreshes a token that the server rejects", async () => {
    const { socket } = await openTestSocket({ getAccessToken: async () => "expired-token" });
    await jest.advanceTimersByTimeAsync(1000);
    expect(socket.connected).toBe(true);
  });

  it("tries again after a failed token refresh", async () => {
    const getAccessToken = jest.fn(issueToken).mockRejectedValueOnce(new Error("Network error"));
    const { socket } = await openTestSocket({ getAccessToken });
    await jest.advanceTimersByTimeAsync(1000);
    expect(socket.connected).toBe(true);
  });

  it("doubles the delay after each failure, up to a minute", async () => {
    socketState.isReachable = false;
    const startTime = Date.now();
    const attemptSeconds = [];
    await openTestSocket({
      getAccessToken() {
        attemptSeconds.push((Date.now() - startTime) / 1000);
        return issueToken();
      },
    });
    await jest.advanceTimersByTimeAsync(200_000);
    expect(attemptSeconds).toEqual([0, 1, 3, 7, 15, 31, 63, 123, 183]);
  });

  it("does not reconnect once closed", async () => {
    const { closeSocket } = await openTestSocket();
    closeSocket();
    await jest.advanceTimersByTimeAsync(60_000);
    expect(socketState.handshakeTokens).toHaveLength(1);
  });

  it("does not connect when closed while the token is loading", async () => {
    openSocket({ getAccessToken: issueToken, refreshAccessToken: issueToken }).closeSocket();
    await jest.advanceTimersByTimeAsync(60_000);
    expect(socketState.handshakeTokens).toEqual([]);
  });
});
