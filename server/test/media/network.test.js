import { createIceServers, getMediaAddresses, isMediaUnreachable } from '../../media/network.js';

test.each([
  [{ HOST: 'localhost' }, '127.0.0.1', '127.0.0.1'],
  [{ HOST: '192.0.2.7' }, '192.0.2.7', '192.0.2.7'],
  [{ HOST: '0.0.0.0', MEDIA_PUBLIC_IP: '203.0.113.5' }, undefined, '203.0.113.5'],
  [{ HOST: '127.0.0.1', MEDIA_PUBLIC_IP: '203.0.113.5' }, undefined, '203.0.113.5'],
])('with %j, workers bind %s and announce %s', (settings, bindAddress, candidateAddress) => {
  expect(getMediaAddresses(settings)).toEqual({
    bindAddress,
    candidateAddresses: [candidateAddress],
  });
});

test('a loopback HOST behind a proxy leaves media unreachable without MEDIA_PUBLIC_IP', () => {
  const settings = { HOST: '127.0.0.1', PUBLIC_URL: 'https://learn.example.org' };
  expect(isMediaUnreachable(settings)).toBe(true);
  expect(isMediaUnreachable({ ...settings, MEDIA_PUBLIC_IP: '203.0.113.5' })).toBe(false);
});

describe('ICE servers', () => {
  const clock = { now: () => new Date(0) };

  test('there are none by default', () => {
    expect(createIceServers({ settings: {}, clock }, { id: 'user' })).toEqual([]);
  });

  test('a TURN server in the settings comes with a credential that expires', () => {
    const settings = { TURN_URL: 'turn:a.example, turns:a.example:443', TURN_SECRET: 'secret' };
    expect(createIceServers({ settings, clock }, { id: 'user' })).toEqual([
      {
        urls: ['turn:a.example', 'turns:a.example:443'],
        username: '43200:user',
        credential: 'j5d0zfmpB3NuHLW5fHQ5fjC37Xg=',
      },
    ]);
  });
});
