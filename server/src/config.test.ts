import { describe, expect, it } from 'vitest';

import { configSchema, parseConfig } from './config.ts';

const ENVIRONMENT = {
  DATABASE_URL: 'mysql://whitecap:secret@127.0.0.1:3306/whitecap',
  SESSION_SECRET: 'a'.repeat(32),
  WEATHER_API_URL: 'http://127.0.0.1:8080',
  SMTP_URL: 'smtp://127.0.0.1:2525',
  MAIL_FROM: 'Whitecap <codes@example.com>',
};

describe('parseConfig', () => {
  it.each(Object.keys(ENVIRONMENT))('names %s when it is missing', (name) => {
    const environment = { ...ENVIRONMENT, [name]: undefined };

    expect(() => parseConfig(configSchema, environment)).toThrow(`${name}: Required but not set`);
  });

  it.each([
    ['SESSION_SECRET', 'short'],
    ['PORT', 'eighty'],
    ['WEATHER_API_URL', 'localhost:8080'],
    ['DATABASE_URL', 'mysql://root@127.0.0.1:3306'],
    ['DATABASE_URL', 'mysql://root:a#b@127.0.0.1:3306/whitecap'],
    ['DATABASE_URL', 'mysql://root:100%@127.0.0.1:3306/whitecap'],
  ])('names %s when its value is "%s"', (name, value) => {
    expect(() => parseConfig(configSchema, { ...ENVIRONMENT, [name]: value })).toThrow(name);
  });

  it('treats an empty variable as unset', () => {
    expect(parseConfig(configSchema, { ...ENVIRONMENT, PORT: '' }).PORT).toBe(3000);
  });
});
