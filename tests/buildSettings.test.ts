import { transformSync } from '@babel/core';

function compileAppCode(code: string) {
  return transformSync(code, { filename: 'module.js', configFile: './apps/mobile/babel.config.js' })
    ?.code;
}

beforeEach(() => {
  jest.replaceProperty(process, 'env', {
    SMULTRON_API_URL: 'https://api.smultron.test',
    SMULTRON_KEYSTORE_PASSWORD: 'a signing secret',
  });
});
afterEach(() => jest.restoreAllMocks());

describe('the Babel configuration', () => {
  it('writes a build setting into the bundle', () => {
    expect(compileAppCode('use(process.env.SMULTRON_API_URL)')).toContain('api.smultron.test');
  });

  it('keeps other environment variables out of the bundle', () => {
    expect(compileAppCode('use(process.env.SMULTRON_KEYSTORE_PASSWORD)')).not.toContain('secret');
  });
});
