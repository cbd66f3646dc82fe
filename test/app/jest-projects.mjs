export const appProjects = ['ios', 'android'].map((platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/{app,dev/app,test/app}/**/*.test.{ts,tsx}'],
}));
