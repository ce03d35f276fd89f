import Cloud from 'lucide-react-native/icons/cloud';
import EyeOff from 'lucide-react-native/icons/eye-off';
import ScanText from 'lucide-react-native/icons/scan-text';
import Share from 'lucide-react-native/icons/share';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconTile } from '@/components/icon-tile';
import { RowGroup } from '@/components/row-group';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { ScreenScrollView } from '@/components/screen-scroll-view';
import { Section } from '@/components/section';
import { Text } from '@/components/text';

const SECTIONS = [
  {
    title: 'What stays on your phone',
    tone: 'success',
    topics: [
      {
        icon: Smartphone,
        title: 'Your entries and budgets',
        body: "They're kept in Tallyslip's private storage. There's no account and no Tallyslip server.",
      },
      {
        icon: ScanText,
        title: 'Receipt scanning',
        body: 'Your phone reads each receipt itself, and saves the photo without its location.',
      },
      {
        icon: EyeOff,
        title: 'How you use the app',
        body: "No ads, analytics or trackers. Crash reports are only your phone's own, if you allow them.",
      },
    ],
  },
  {
    title: 'What can leave it',
    tone: 'neutral',
    topics: [
      {
        icon: Cloud,
        title: 'Backups',
        body: "While you're signed in, a copy of your data and receipts goes to your own cloud storage. Your account there protects it, and we can't see it. Your phone's own backup or transfer can copy your data too.",
      },
      {
        icon: Share,
        title: 'Files you export',
        body: 'They go only where you send them. Anyone who has the file can read it.',
      },
    ],
  },
] as const;

export function PrivacyScreen(): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="Privacy" />
      <ScreenScrollView>
        {SECTIONS.map(({ title, tone, topics }) => (
          <Section key={title} title={title}>
            <RowGroup inset="tile">
              {topics.map((topic) => (
                <View key={topic.title} accessible className="flex-row gap-3 px-4 py-3.5">
                  <IconTile icon={topic.icon} tone={tone} />
                  <View className="flex-1">
                    <Text variant="emphasis">{topic.title}</Text>
                    <Text variant="secondary" color="content-muted">
                      {topic.body}
                    </Text>
                  </View>
                </View>
              ))}
            </RowGroup>
          </Section>
        ))}
      </ScreenScrollView>
    </Screen>
  );
}
