// Writes test/fixtures/backup-format-<n>-schema-<n>.tar. Run it before each release that changes
// either version, and keep the earlier fixtures: every one of them must stay restorable.
import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { initializeDatabase } from '@/database/initialize-database';
import { SCHEMA_VERSION } from '@/database/migrate-database';
import { writeBackupFile } from '@/features/backup/backup-file';
import { FORMAT_VERSION } from '@/lib/backup/manifest';

import { createNodeServices } from '../dev/node/node-services';
import { addBackupSample } from '../dev/sample-data/backup-sample';
import { seedDatabase } from '../dev/sample-data/seed-database';

const OUTPUT_PATH = `test/fixtures/backup-format-${FORMAT_VERSION}-schema-${SCHEMA_VERSION}.tar`;

async function generateFixture(): Promise<void> {
  const installDirectory = mkdtempSync(join(tmpdir(), 'tallyslip-fixture-'));
  const services = createNodeServices(installDirectory);
  const database = await initializeDatabase(await services.openMemoryDatabase());
  const context = { ...services, database };

  await seedDatabase(database, 'onboarded');
  await addBackupSample(context);
  copyFileSync(join(installDirectory, await writeBackupFile(context)), OUTPUT_PATH);
  rmSync(installDirectory, { recursive: true });
  console.log(`Wrote ${OUTPUT_PATH}`);
}

void generateFixture();
