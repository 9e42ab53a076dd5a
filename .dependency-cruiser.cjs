const TESTS = '\\.test\\.tsx?$';
const SHARED = '^src/(types/api|utils/languages|utils/matching|utils/text)/';

// Each list runs from the top down. A layer may import its own and those beneath it.
const APP_LAYERS = [
  'components/navigation',
  'components/screens',
  'components/(article|filters|library)',
  'components/ui',
  'hooks',
  'utils/store',
  'utils/(?!store/)[^/]+',
  'types',
];
const SERVER_LAYERS = [
  'cli',
  '(admin|demo|backup|doctor)',
  'pipeline',
  '(classify|summarize)',
  'sources',
  '(picks|library)',
  '(feed|search|notifications|saved|health)',
  '(accounts|preferences|articles)',
  '(catalog|textIndex)',
  'http',
  'db',
  'learning',
  'runtime',
];

const forbid = (name, from, to) => ({ name, severity: 'error', from, to });

const pointDown = (root, layers) =>
  layers
    .slice(1)
    .map((layer, above) =>
      forbid(
        'imports-point-down',
        { path: `^${root}/${layer}/` },
        { path: layers.slice(0, above + 1).map((upper) => `^${root}/${upper}/`) },
      ),
    );

module.exports = {
  forbidden: [
    forbid('no-cycles', {}, { circular: true }),
    forbid('no-unresolved', {}, { couldNotResolve: true }),
    forbid('src-has-four-folders', {}, { path: '^src/(?!(components|hooks|types|utils)/)' }),
    ...pointDown('src', APP_LAYERS),
    ...pointDown('server/src', SERVER_LAYERS),
    forbid(
      'screens-stand-alone',
      { path: '^src/components/screens/([^/]+)/' },
      { path: '^src/components/screens/', pathNot: '^src/components/screens/$1/' },
    ),
    forbid('app-never-imports-server', { path: '^(src/|App|index)' }, { path: '^server/' }),
    forbid('server-imports-only-shared', { path: '^server/' }, { path: '^src/', pathNot: SHARED }),
    forbid('shared-needs-only-zod', { path: SHARED }, { pathNot: [SHARED, '^node_modules/zod/'] }),
    forbid('fakes-stay-in-tests', {}, { path: '^(test|e2e|bench|server/test)/' }),
    forbid(
      'server-needs-no-dev-package',
      { path: '^server/src/' },
      { dependencyTypes: ['npm-dev'], dependencyTypesNot: ['type-only'], pathNot: '/@types/' },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: TESTS },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default', 'types'],
      mainFields: ['module', 'main', 'types'],
    },
  },
};
