/** Each server folder may import only the folders before it. */
const serverLayers = [
  'platform',
  'notices',
  'accounts',
  'properties',
  'contracts',
  'workers',
  'housing',
  'maintenance',
  'documents',
  'operations',
  'sample',
  'runtime',
  'cli',
  'testing',
];
const tests = '\\.test\\.tsx?$';

const forbid = (name, from, to) => ({ name, severity: 'error', from, to });

module.exports = {
  forbidden: [
    forbid('no-cycles', {}, { circular: true }),
    forbid(
      'domain-stands-alone',
      { path: '^domain' },
      { path: '^(app|server)/|/react(-native)?/' },
    ),
    forbid('domain-has-no-io', { path: '^domain', pathNot: tests }, { dependencyTypes: ['core'] }),
    forbid('app-not-server', { path: '^app' }, { path: '^server' }),
    forbid('server-not-app', { path: '^server' }, { path: '^app' }),
    forbid(
      'shared-parts-not-features',
      { path: '^app/src/(components|theme|hooks|services|store|i18n)/', pathNot: tests },
      { path: '^app/src/features/' },
    ),
    ...serverLayers
      .slice(0, -1)
      .map((layer, index) =>
        forbid(
          `${layer}-imports-downwards`,
          { path: `^server/src/${layer}/`, pathNot: tests },
          { path: `^server/src/(${serverLayers.slice(index + 1).join('|')})/` },
        ),
      ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.base.json' },
  },
};
