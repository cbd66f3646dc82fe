// A server feature may import only features of the layers listed below its own.
const FEATURE_LAYERS = [
  ['onboarding', 'account-deletion'],
  ['billing', 'export', 'sync', 'calls'],
  ['texts', 'email'],
  ['contact-merge', 'triage', 'blocking'],
  ['inbox', 'auto-replies', 'signature'],
  [
    'attachments',
    'contacts',
    'hours',
    'numbers',
    'addresses',
    'team',
    'notifications',
    'saved-replies',
  ],
  ['auth', 'workspaces'],
];

const featureLayerRules = FEATURE_LAYERS.map((layer, layerIndex) => ({
  name: `feature-layer-${layerIndex}`,
  severity: 'error',
  from: { path: `^server/features/(${layer.join('|')})/` },
  to: {
    path: '^server/features/',
    pathNot: ['$1', ...FEATURE_LAYERS.slice(layerIndex + 1).flat()].map(
      (feature) => `^server/features/${feature}/`,
    ),
  },
}));

const forbidImport = (name, from, to) => ({ name, severity: 'error', from, to });

module.exports = {
  forbidden: [
    forbidImport(
      'no-stand-ins-in-source',
      { path: '^(core|server|app)/' },
      { path: '^(dev|test|bench)/' },
    ),
    forbidImport('core-is-independent', { path: '^core/' }, { path: '^(server|app)/' }),
    forbidImport('core-has-no-io', { path: '^core/' }, { dependencyTypes: ['core'] }),
    forbidImport('app-imports-no-server', { path: '^app/' }, { path: '^server/' }),
    forbidImport(
      'platform-imports-no-feature',
      { path: '^server/(platform|providers)/' },
      { path: '^server/(features|web-account)/' },
    ),
    forbidImport(
      'no-cycles',
      {},
      { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
    ),
    ...featureLayerRules,
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: ['\\.test\\.tsx?$', '^(server|app|dev/app)/dist/'] },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
    },
  },
};
