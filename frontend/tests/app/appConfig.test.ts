import buildConfig from '@/app.config';

jest.mock('@/package.json', () => ({ version: '2.1.3' }));

it('derives Android’s versionCode from the version', () => {
  expect(buildConfig({ config: {} }).android.versionCode).toBe(20103);
});
