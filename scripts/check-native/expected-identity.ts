export interface ExpectedIdentity {
  identifier: string;
  schemes: string[];
  entitlements: Record<string, string | string[]>;
}

// Literals, not imports from app.config.ts: changing an identifier loses access to every backup.
export const EXPECTED_IDENTITIES = {
  production: {
    identifier: 'app.tallyslip',
    schemes: ['tallyslip'],
    entitlements: {
      'com.apple.developer.icloud-container-environment': 'Production',
      'com.apple.developer.icloud-container-identifiers': ['iCloud.app.tallyslip'],
      'com.apple.developer.icloud-services': ['CloudDocuments'],
      'com.apple.developer.ubiquity-container-identifiers': ['iCloud.app.tallyslip'],
    },
  },
  development: {
    identifier: 'app.tallyslip.dev',
    schemes: ['tallyslip-dev', 'exp+tallyslip'],
    entitlements: {},
  },
} satisfies Record<string, ExpectedIdentity>;
