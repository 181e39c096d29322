const CORE_MODULES = ['users', 'payments', 'notifications', 'instructors', 'classes', 'availability'];
const BOOKING_MODULES = [...CORE_MODULES, 'auth', 'bookings'];
const LESSON_MODULES = [...BOOKING_MODULES, 'reviews', 'messaging', 'video', 'calendar'];
const PRODUCT_MODULES = [...LESSON_MODULES, 'catalog', 'delivery'];

/** The sibling modules that each server module may import. */
const SERVER_IMPORTS = {
  users: [],
  payments: [],
  notifications: ['users'],
  auth: ['users', 'notifications'],
  instructors: ['users', 'notifications', 'auth'],
  classes: ['users', 'instructors'],
  availability: ['users', 'instructors', 'classes'],
  bookings: CORE_MODULES,
  reviews: BOOKING_MODULES,
  messaging: BOOKING_MODULES,
  video: BOOKING_MODULES,
  calendar: BOOKING_MODULES,
  catalog: LESSON_MODULES,
  delivery: [...LESSON_MODULES, 'catalog'],
  moderation: PRODUCT_MODULES,
  deletion: PRODUCT_MODULES,
  export: PRODUCT_MODULES,
};

const FEATURE_IMPORTS = ['ports', 'ui', 'format', 'navigation', 'api', 'call', 'data', 'components'];

/** The sibling directories that each directory of the app may import. */
const MOBILE_IMPORTS = {
  ports: [],
  ui: ['ports'],
  format: [],
  navigation: [],
  api: ['ports'],
  call: ['ports'],
  adapters: ['ports', 'call'],
  data: ['ports', 'api'],
  components: ['ports', 'ui', 'format', 'navigation', 'data'],
  features: FEATURE_IMPORTS,
  app: [...FEATURE_IMPORTS, 'features'],
};

function createDirectionRules(root, allowedImports) {
  return Object.entries(allowedImports).map(([directory, allowed]) => ({
    name: `${directory}-imports`,
    from: { path: `^${root}/${directory}/` },
    to: { path: `^${root}/[^/]+/`, pathNot: `^${root}/(${[directory, ...allowed].join('|')})/` },
  }));
}

const rules = [
  ...createDirectionRules('apps/server/src/modules', SERVER_IMPORTS),
  ...createDirectionRules('apps/mobile/src', MOBILE_IMPORTS),
  {
    name: 'feature-imports-feature',
    from: { path: '^apps/mobile/src/features/([^/]+)/' },
    to: { path: '^apps/mobile/src/features/', pathNot: '^apps/mobile/src/features/$1/' },
  },
  {
    name: 'infrastructure-imports-module',
    from: { path: '^apps/server/src/(adapters|db|http|jobs|ports|realtime)/' },
    to: { path: '^apps/server/src/modules/' },
  },
  {
    name: 'source-imports-dev-or-test',
    from: { path: '^apps/[^/]+/src/' },
    to: { path: '^apps/[^/]+/(dev|test)/' },
  },
  {
    name: 'adapter-outside-entry-point',
    from: { path: '^apps/[^/]+/src/', pathNot: '/src/(adapters/|main\\.tsx?$|admin\\.ts$)' },
    to: { path: '^apps/[^/]+/src/adapters/' },
  },
  {
    name: 'domain-imports-contracts',
    from: { path: '^packages/domain/' },
    to: { path: '^packages/contracts/' },
  },
  { name: 'package-imports-app', from: { path: '^packages/' }, to: { path: '^apps/' } },
  {
    name: 'circular-import',
    from: {},
    to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
  },
];

export default {
  forbidden: rules.map((rule) => ({ ...rule, severity: 'error' })),
  options: {
    exclude: 'node_modules|^apps/mobile/(build|ios|android|vendor)/|\\.test\\.tsx?$',
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'default'] },
  },
};
