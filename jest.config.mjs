import { appProjects } from './test/app/jest-projects.mjs';

// Jest 29 loads modules as CommonJS, so ESM-only dependencies must be transformed.
const ESM_ONLY_PACKAGES = [
  '@borewit',
  '@tokenizer',
  'client-zip',
  'dom-serializer',
  'domelementtype',
  'domhandler',
  'domutils',
  'entities',
  'file-type',
  'htmlparser2',
  'llama-tokenizer-js',
  'p-limit',
  'strtok3',
  'token-types',
  'uint8array-extras',
  'uuid',
  'yocto-queue',
];

const swcOptions = { jsc: { target: 'es2022', transform: { react: { runtime: 'automatic' } } } };

const nodeDefaults = {
  testEnvironment: 'node',
  testEnvironmentOptions: { customExportConditions: ['node', 'node-addons'] },
  moduleNameMapper: { '^file-type$': '<rootDir>/node_modules/file-type/index.js' },
  transform: { '\\.(tsx?|m?js)$': ['@swc/jest', swcOptions] },
  transformIgnorePatterns: [
    `/node_modules/(?!(.*/node_modules/)?(${ESM_ONLY_PACKAGES.join('|')})/)`,
  ],
};

export default {
  testTimeout: 60_000,
  // Each worker opens PostgreSQL pools; three workers fit the default max_connections of 100.
  maxWorkers: 3,
  projects: [
    {
      ...nodeDefaults,
      displayName: 'node',
      testMatch: ['<rootDir>/{core,server,dev,test,bench}/**/*.test.{ts,tsx}'],
      testPathIgnorePatterns: ['\\.(browser|interop)\\.test\\.ts$', '<rootDir>/(dev|test)/app/'],
    },
    {
      ...nodeDefaults,
      displayName: 'browser',
      testMatch: ['<rootDir>/test/**/*.browser.test.ts'],
      globalSetup: '<rootDir>/test/browser/global-setup.ts',
    },
    {
      ...nodeDefaults,
      displayName: 'interop',
      globalSetup: '<rootDir>/test/browser/global-setup.ts',
      testMatch: ['<rootDir>/test/**/*.interop.test.ts'],
    },
    ...appProjects,
  ],
};
