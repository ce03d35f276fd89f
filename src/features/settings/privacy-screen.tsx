import type { LucideIcon } from 'lucide-react-native';
import Cloud from 'lucide-react-native/icons/cloud';
import EyeOff from 'lucide-react-native/icons/eye-off';
import ScanText from 'lucide-react-native/icons/scan-text';
import Share from 'lucide-react-native/icons/share';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconTile } from '@/components/icon-tile';
import { RowGroup } from '@/components/row-group';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { ScreenScrollView } from '@/components/screen-scroll-view';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import type { Tone } from '@/components/tone';
import type { BackupStore } from '@/services/backup-store';
import { useServices } from '@/services/services-context';

const BACKUP_DESCRIPTIONS: Record<BackupStore['provider'], string> = {
  icloud: 'While iCloud Drive is on, your data and receipts are copied to it automatically.',
  'google-drive':
    'Once you connect Google Drive, your data and receipts are copied to it automatically.',
};

export function PrivacyScreen(): ReactNode {
  const { backupStore } = useServices();
  return (
    <Screen>
      <ScreenHeader title="Privacy" />
      <ScreenScrollView>
        <Section title="What stays on your phone">
          <RowGroup inset="tile">
            <TopicRow
              icon={Smartphone}
              tone="success"
              title="Your entries and budgets"
              body="They're kept in Tallyslip's private storage. There's no account and no Tallyslip server."
            />
            <TopicRow
              icon={ScanText}
              tone="success"
              title="Receipt scanning"
              body="Your phone reads each receipt itself, and saves the photo without its location."
            />
            <TopicRow
              icon={EyeOff}
              tone="success"
              title="How you use the app"
              body="No ads, analytics or trackers. Crash reports are only your phone's own, if you allow them."
            />
          </RowGroup>
        </Section>
        <Section title="What can leave it">
          <RowGroup inset="tile">
            <TopicRow
              icon={Cloud}
              title="Backups"
              body={`${BACKUP_DESCRIPTIONS[backupStore.provider]} We can't see them, but anyone who signs in as you can. Your phone's own backup or transfer can copy them too.`}
            />
            <TopicRow
              icon={Trash}
              title="Entries you delete"
              body="They stay in earlier backups until those are deleted too."
            />
            <TopicRow
              icon={Share}
              title="Files you export"
              body="They go only where you send them. Anyone who has the file can read it."
            />
          </RowGroup>
        </Section>
      </ScreenScrollView>
    </Screen>
  );
}

interface TopicRowProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  body: string;
}

function TopicRow({ icon, tone, title, body }: TopicRowProps): ReactNode {
  return (
    <View accessible className="flex-row gap-3 px-4 py-3.5">
      <IconTile icon={icon} tone={tone} />
      <View className="flex-1">
        <Text variant="emphasis">{title}</Text>
        <Text variant="secondary" color="content-muted">
          {body}
        </Text>
      </View>
    </View>
  );
}
