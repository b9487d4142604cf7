import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createTestApp } from './support/test-app.js';

function createLimitedApp(trustedProxyCount = 0) {
  return createTestApp({
    rateLimit: { requestsPerMinute: 1, trustedProxyCount },
  });
}

describe('the rate limit', () => {
  it('refuses with Retry-After in seconds', async () => {
    vi.setSystemTime('2027-01-15T12:00:00Z');
    onTestFinished(() => void vi.useRealTimers());
    const { client } = await createLimitedApp();
    await client.getQuota();

    const { status, body, headers } = await client.generateLine();

    expect([status, body.code]).toEqual([429, 'rate_limited']);
    expect(headers.get('Retry-After')).toBe('60');
  });

  it('ends after a minute', async () => {
    const { client } = await createLimitedApp();
    await client.getQuota();
    await client.getQuota();
    vi.setSystemTime(Date.now() + 61_000);
    onTestFinished(() => void vi.useRealTimers());

    expect((await client.request('/quota')).status).toBe(200);
  });

  it('does not apply to the manifest', async () => {
    const { client } = await createLimitedApp();
    await client.getQuota();

    expect((await client.request('/manifest')).status).toBe(200);
  });

  it.each([
    ['192.0.2.1', '192.0.2.2', 200],
    ['192.0.2.1', '::ffff:192.0.2.1', 429],
    ['2001:db8:0:1::1', '2001:db8:0:1:ffff::2', 429],
    ['2001:db8:0:1::1', '2001:db8:0:2::1', 200],
  ])(
    'after a request from %s answers %s with %i',
    async (first, second, status) => {
      const { createClient } = await createLimitedApp();
      await createClient(first).getQuota();

      expect(await createClient(second).request('/quota')).toMatchObject({
        status,
      });
    },
  );

  it.each([
    [0, '192.0.2.7', '192.0.2.8', 429],
    [1, '192.0.2.7', '192.0.2.8', 200],
    [1, '192.0.2.7, 192.0.2.9', '192.0.2.8, 192.0.2.9', 429],
    [2, '192.0.2.7, 192.0.2.9', '192.0.2.8, 192.0.2.9', 200],
    [1, 'one', 'two', 429],
  ])(
    'with %i trusted proxies, after X-Forwarded-For "%s" answers "%s" with %i',
    async (proxyCount, first, second, status) => {
      const { client } = await createLimitedApp(proxyCount);
      const requestFor = (address: string) =>
        client.request('/quota', { headers: { 'X-Forwarded-For': address } });
      await requestFor(first);

      expect(await requestFor(second)).toMatchObject({ status });
    },
  );
});
