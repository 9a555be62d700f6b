function forbidImports(name, from, to) {
  return { name, severity: 'error', from: { pathNot: '\\.test\\.tsx?$', ...from }, to };
}

export default {
  forbidden: [
    forbidImports('no-cycles', {}, { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } }),
    forbidImports('no-dev-code-in-release', { path: '^(apps|packages)/' }, { path: '^(dev|test|bench)/' }),
    forbidImports(
      'sync-is-the-lowest-layer',
      { path: '^packages/sync/' },
      { path: '^(apps/|packages/(?!sync/))' },
    ),
    forbidImports(
      'domain-imports-only-sync',
      { path: '^packages/domain/' },
      { path: '^(apps/|packages/(?!sync/|domain/))' },
    ),
    forbidImports('formats-import-no-app', { path: '^packages/formats/' }, { path: '^apps/' }),
    forbidImports(
      'packages-have-no-react',
      { path: '^packages/' },
      { path: 'node_modules/(@types/)?(react|expo)' },
    ),
    forbidImports(
      'no-node-builtins-on-phones',
      { path: '^(packages|apps/app/src)/' },
      { dependencyTypes: ['core'] },
    ),
    forbidImports(
      'apps-are-independent',
      { path: '^apps/([^/]+)/' },
      { path: '^apps/', pathNot: '^apps/$1/' },
    ),
    forbidImports(
      'features-are-independent',
      { path: '^apps/app/src/features/([^/]+)/' },
      { path: '^apps/app/src/(features|shell)/', pathNot: '^apps/app/src/features/$1/' },
    ),
    forbidImports(
      'shared-code-imports-no-feature',
      { path: '^apps/app/src/(ui|services)/' },
      { path: '^apps/app/src/(features|shell|routes)/' },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(apps|dev)/app/(dist|\\.expo)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
    },
  },
};
