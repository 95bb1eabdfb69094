import { parseConfig } from '../../server/src/config';

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres://app:secret@db.example/throwline',
  SMTP_URL: 'smtps://app:secret@mail.example',
  MAIL_FROM: 'Throwline <app@example.com>',
  PUBLIC_URL: 'https://throwline.example/',
};

describe('parseConfig', () => {
  it('listens on loopback and trusts no proxy by default', () => {
    expect(parseConfig(REQUIRED_SETTINGS)).toMatchObject({
      HOST: '127.0.0.1',
      PORT: 3000,
      TRUSTED_PROXIES: [],
    });
  });

  it('removes the trailing slash of PUBLIC_URL', () => {
    expect(parseConfig(REQUIRED_SETTINGS).PUBLIC_URL).toBe('https://throwline.example');
  });

  it('splits TRUSTED_PROXIES', () => {
    const config = parseConfig({ ...REQUIRED_SETTINGS, TRUSTED_PROXIES: '10.0.0.0/8, ::1' });

    expect(config.TRUSTED_PROXIES).toEqual(['10.0.0.0/8', '::1']);
  });

  it('names every missing setting', () => {
    expect(() => parseConfig({ SMTP_URL: '' })).toThrow(
      'DATABASE_URL is required; SMTP_URL is required; MAIL_FROM is required; PUBLIC_URL is required',
    );
  });

  it.each([
    ['DATABASE_URL', 'mysql://app:secret@db.example'],
    ['SMTP_URL', 'mail.example:25'],
    ['MAIL_FROM', 'Throwline'],
    ['PUBLIC_URL', 'throwline.example'],
    ['PORT', '70000'],
    ['TRUSTED_PROXIES', 'true'],
    ['TRUSTED_PROXIES', '0.0.0.0/0'],
    ['RATE_LIMIT_PER_MINUTE', 'many'],
  ])('names %s, without its value, when it is %s', (name, value) => {
    const parseInvalidConfig = () => parseConfig({ ...REQUIRED_SETTINGS, [name]: value });

    expect(parseInvalidConfig).toThrow(`${name} must`);
    expect(parseInvalidConfig).not.toThrow(value);
  });
});
