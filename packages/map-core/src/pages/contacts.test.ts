import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { CONTACT_KINDS, getContactUrl, parseWebUrl } from './contacts';

describe('parseWebUrl', () => {
  it.each([
    [' Example.COM/Menu ', 'https://example.com/Menu'],
    ['HTTP://example.com:8080?a=1', 'http://example.com:8080?a=1'],
    ['пример.рф', 'https://пример.рф'],
    ['data:text/html,example.com', null],
    ['https://bank.example@other.example', null],
    ['my site', null],
    ['3.14', null],
  ])('reads %j as %j', (text, expectedUrl) => {
    expect(parseWebUrl(text)).toBe(expectedUrl);
  });
});

describe('getContactUrl', () => {
  it.each([
    ['phone', '+995 (555) 01-02-03', 'tel:+995555010203'],
    ['phone', 'call me', null],
    ['email', 'nino@example.com', 'mailto:nino@example.com'],
    ['email', 'a?bcc=b@example.com', 'mailto:a%3Fbcc=b@example.com'],
    ['email', 'nino@example', null],
    ['messenger', 't.me/nino', 'https://t.me/nino'],
    ['messenger', 'nino.beridze', null],
  ] as const)('links the %s %j to %j', (kind, value, expectedUrl) => {
    expect(getContactUrl({ kind, value })).toBe(expectedUrl);
  });

  it('yields only telephone, mail and web links', () => {
    const values = fc.oneof(fc.string(), fc.webUrl(), fc.emailAddress());
    fc.assert(
      fc.property(
        fc.constantFrom(...CONTACT_KINDS),
        fc.constantFrom('', 'intent:', 'file://'),
        values,
        (kind, prefix, value) => {
          expect(getContactUrl({ kind, value: prefix + value }) ?? '').toMatch(
            /^($|tel:|mailto:|https?:\/\/)/,
          );
        },
      ),
      { seed: 1, numRuns: 500 },
    );
  });
});
