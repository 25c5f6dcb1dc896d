import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import { parseConfig } from './config';

const REQUIRED_VARIABLES = {
  MODEL_BASE_URL: 'http://127.0.0.1:9000/v1',
  MODEL_API_KEY: 'test-key',
  MODEL_NAME: 'test-model',
};

describe('parseConfig', () => {
  test('applies defaults to unset variables', () => {
    expect(parseConfig(REQUIRED_VARIABLES)).toEqual({
      ...REQUIRED_VARIABLES,
      HOST: '127.0.0.1',
      PORT: 8787,
      HEALTH_LIBRARY_URL: 'https://connect.medlineplus.gov/service',
      TRUSTED_PROXIES: [],
      ESTIMATE_RATE_LIMIT_PER_MINUTE: 10,
      ESTIMATE_DAILY_LIMIT: 1000,
    });
  });

  test.each([
    ['HOST', '0.0.0.0', '0.0.0.0'],
    ['HOST', '::', '::'],
    ['PORT', '3000', 3000],
    ['PORT', ' ', 8787],
    ['TRUSTED_PROXIES', '192.0.2.0/24, ::1', ['192.0.2.0/24', '::1']],
    ['ESTIMATE_DAILY_LIMIT', '50', 50],
  ])('parses %s=%p', (name, value, expected) => {
    expect(parseConfig({ ...REQUIRED_VARIABLES, [name]: value })[name]).toEqual(expected);
  });

  test.each([
    ['HOST', 'http://localhost', 'must be a hostname or an IP address'],
    ['PORT', 'abc', 'must be an integer from 0 to 65535'],
    ['PORT', '65536', 'must be an integer from 0 to 65535'],
    ['MODEL_BASE_URL', '', 'is required'],
    ['MODEL_BASE_URL', 'localhost:9000', 'must be an http or https URL'],
    ['HEALTH_LIBRARY_URL', 'ftp://library.example', 'must be an http or https URL'],
    ['TRUSTED_PROXIES', 'true', 'must be a comma-separated list'],
    ['TRUSTED_PROXIES', '1', 'must be a comma-separated list'],
    ['TRUSTED_PROXIES', '0.0.0.0/0', 'must be a comma-separated list'],
    ['ESTIMATE_RATE_LIMIT_PER_MINUTE', '0', 'must be a positive integer'],
    ['ESTIMATE_DAILY_LIMIT', '1.5', 'must be a positive integer'],
  ])('rejects %s=%p', (name, value, reason) => {
    expect(() => parseConfig({ ...REQUIRED_VARIABLES, [name]: value })).toThrow(
      `${name} ${reason}`,
    );
  });

  test('names every missing variable', () => {
    expect(() => parseConfig({})).toThrow(
      /MODEL_BASE_URL is required\s+MODEL_API_KEY is required\s+MODEL_NAME is required/,
    );
  });
});

describe('.env.example', () => {
  const variables = parseEnv(readFileSync(`${__dirname}/../../.env.example`, 'utf8'));
  const defaultConfig = parseConfig(REQUIRED_VARIABLES);

  test('lists every variable', () => {
    expect(Object.keys(variables).sort()).toEqual(Object.keys(defaultConfig).sort());
  });

  test('contains the default values', () => {
    expect(parseConfig({ ...variables, ...REQUIRED_VARIABLES })).toEqual(defaultConfig);
  });
});
