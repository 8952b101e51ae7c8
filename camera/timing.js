export const DEFAULT_TIMING = {
  connectTimeoutMs: 5_000, // Covers the TCP handshake and the hardware-info transfer
  replyTimeoutMs: 20_000, // Measures inactivity: each received segment restarts it
  reconnectDelayMs: 2_000, // Rapid reconnects block the camera's command port
  shutterTimeoutMs: 10_000,
  shutterPollIntervalMs: 2_000, // Applies while the event socket is closed
  silenceTimeoutMs: 5_000, // Time without data on either socket before the link is probed
  keepAliveIntervalMs: 30_000, // The camera turns its Wi-Fi off after 5 minutes without use
};

export function waitMs(durationMs) {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}
