export interface ExpectedIdentity {
  identifier: string;
  schemes: string[];
}

// Literals, not imports from app.config.ts: changing an identifier loses access to every backup.
export const EXPECTED_IDENTITIES = {
  production: { identifier: 'app.tallyslip', schemes: ['tallyslip'] },
  development: { identifier: 'app.tallyslip.dev', schemes: ['tallyslip-dev', 'exp+tallyslip'] },
} satisfies Record<string, ExpectedIdentity>;
